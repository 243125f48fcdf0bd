import { NewerSchemaError } from '@/src/import-export/ImportError';
import { MAX_PROJECT_FILE_BYTES } from '@/src/project/limits';
import type { ProjectContent } from '@/src/project/types';

import type { FileIndex } from './fileIndex';
import type { FileDescription, FileHeader } from './remoteListing';
import { parseSyncFile } from './syncFile';
import { isNamedAfterProject } from './syncFileName';
import type { SyncFile, SyncFolder } from './SyncFolder';
import type { SyncWaitReason } from './types';

export interface InspectionContext {
  readonly syncDirectory: SyncFolder;
  readonly fileIndex: FileIndex;
  /** This device's last upload of each project. Comparing texts recognises it without parsing. */
  readonly lastUploads: ReadonlyMap<string, { header: FileHeader; text: string }>;
  isProjectOpen: () => boolean;
  needsContent: (header: FileHeader) => boolean;
}

interface Inspection {
  readonly description: FileDescription;
  readonly content?: ProjectContent;
}

/** Finds out what `file` is with as little work as possible. It parses nothing during a show. */
export async function inspectFile(context: InspectionContext, file: SyncFile): Promise<Inspection> {
  if (!file.isDownloaded) return skipFile('downloading');
  if ((file.sizeBytes ?? 0) > MAX_PROJECT_FILE_BYTES) return skipFile('unreadableFile');
  const description = context.fileIndex.getDescription(file);
  if (description && isSufficient(context, description)) return { description };
  if (context.isProjectOpen() && !mayBeOwnUpload(context, file)) return skipFile('projectOpen');

  // Drives fetch a file when it is read, and one that fails to arrive must not hold up the others.
  const text = await context.syncDirectory.readFile(file.id).catch(() => undefined);
  if (text === undefined) return skipFile('downloading');
  const inspection = text === null ? skipFile('unreadableFile') : await inspectText(context, text);
  context.fileIndex.setDescription(file, inspection.description);
  return inspection;
}

function isSufficient(context: InspectionContext, description: FileDescription): boolean {
  if (context.isProjectOpen() || description.kind === 'export') return true;
  // A skipped file is read again: a drive can finish a download without changing its listing.
  return description.kind === 'project' && !context.needsContent(description.header);
}

function mayBeOwnUpload({ lastUploads }: InspectionContext, file: SyncFile): boolean {
  return Array.from(lastUploads.keys()).some((id) => isNamedAfterProject(file.name, id));
}

async function inspectText(context: InspectionContext, text: string): Promise<Inspection> {
  const ownUpload = Array.from(context.lastUploads.values()).find((upload) => upload.text === text);
  if (ownUpload && !context.needsContent(ownUpload.header)) {
    return { description: { kind: 'project', header: ownUpload.header } };
  }
  if (context.isProjectOpen()) return skipFile('projectOpen');
  try {
    const parsed = await parseSyncFile(text, () => {
      if (context.isProjectOpen()) throw new Error('a project was opened during validation');
    });
    if (!parsed) return { description: { kind: 'export' } };
    const header = { projectId: parsed.content.project.id, version: parsed.version };
    return { description: { kind: 'project', header }, content: parsed.content };
  } catch (error) {
    if (context.isProjectOpen()) return skipFile('projectOpen');
    return skipFile(error instanceof NewerSchemaError ? 'newerFile' : 'unreadableFile');
  }
}

function skipFile(reason: SyncWaitReason): Inspection {
  return { description: { kind: 'skipped', reason } };
}
