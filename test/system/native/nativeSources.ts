import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { REPOSITORY_ROOT } from '@/dev/scripts/expoCli';

registerDynamicLanguage({ kotlin, swift });

const MODULES_DIRECTORY = path.join(REPOSITORY_ROOT, 'modules');
const FILE_EXTENSIONS = { swift: '.swift', kotlin: '.kt', typescript: '.ts' };

type Language = keyof typeof FILE_EXTENSIONS;

export const NATIVE_LANGUAGES = ['swift', 'kotlin'] as const;

export interface SourceFile {
  fileName: string;
  root: SgNode;
}

export function listModuleNames(): string[] {
  return readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

export function parseSources(moduleName: string, language: Language): SourceFile[] {
  const moduleDirectory = path.join(MODULES_DIRECTORY, moduleName);
  return readdirSync(moduleDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(FILE_EXTENSIONS[language]))
    .map((filePath) => ({
      fileName: path.basename(filePath),
      root: parse(language, readFileSync(path.join(moduleDirectory, filePath), 'utf8')).root(),
    }));
}

/** Returns the sorted first groups of every match of `pattern` in `sources`. */
export function findMatches(sources: SourceFile[], pattern: RegExp): string[] {
  return sources
    .flatMap(({ root }) => [...root.text().matchAll(pattern)])
    .map((match) => match[1] ?? '')
    .sort();
}

/** Returns the module's class names. Kotlin's are qualified with their package. */
export function listClassNames(moduleName: string, language: Language): string[] {
  return parseSources(moduleName, language).flatMap((source) => {
    const packageNames = findMatches([source], /^package (\S+)/gm);
    const classNames = findMatches([source], /\bclass (\w+)/g);
    return classNames.map((className) => [...packageNames, className].join('.'));
  });
}
