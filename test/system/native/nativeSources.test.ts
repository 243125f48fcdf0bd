// These tests find syntax errors and mismatched names. Only Xcode and Gradle find type errors.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { SgNode } from '@ast-grep/napi';

import {
  findMatches,
  listModuleNames,
  NATIVE_LANGUAGES,
  parseSources,
  type SourceFile,
} from './nativeSources';

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty node. */
function findSyntaxErrorLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(findSyntaxErrorLines);
}

function getTypeScriptApi(sources: SourceFile[]) {
  const memberNames = findMatches(sources, /^ {2}(\w+): \(/gm);
  return {
    moduleNames: findMatches(sources, /NativeModule<\w+>\(\s*'(\w+)'/g),
    // Expo gives every module its addListener.
    functionNames: memberNames.filter((name) => name !== 'addListener'),
    asyncFunctionNames: findMatches(sources, /^ {2}(\w+): \([^)]*\) => Promise</gm),
    eventNames: findMatches(sources, /eventName: '(\w+)'/g),
  };
}

/** Expo's module definition has the same spelling in Swift and Kotlin. */
function getNativeApi(sources: SourceFile[]) {
  return {
    moduleNames: findMatches(sources, /\bName\("(\w+)"\)/g),
    functionNames: findMatches(sources, /\b(?:Async)?Function\("(\w+)"\)/g),
    asyncFunctionNames: findMatches(sources, /\bAsyncFunction\("(\w+)"\)/g),
    eventNames: findMatches(sources, /\bEvents\("(\w+)"\)/g),
  };
}

for (const moduleName of listModuleNames()) {
  const typeScriptSources = parseSources(moduleName, 'typescript');

  for (const language of NATIVE_LANGUAGES) {
    const nativeSources = parseSources(moduleName, language);

    for (const { fileName, root } of nativeSources) {
      test(`${moduleName}: ${fileName} parses`, () => {
        assert.deepEqual(findSyntaxErrorLines(root), []);
      });
    }

    if (typeScriptSources.length === 0 || nativeSources.length === 0) continue;

    test(`${moduleName}: the ${language} definition matches the TypeScript interface`, () => {
      assert.deepEqual(getNativeApi(nativeSources), getTypeScriptApi(typeScriptSources));
    });

    test(`${moduleName}: the ${language} code sends the events that it declares`, () => {
      const sentEventNames = new Set(findMatches(nativeSources, /\bsendEvent\("(\w+)"/g));

      assert.deepEqual([...sentEventNames], getNativeApi(nativeSources).eventNames);
    });
  }
}
