import { useMemo, useState } from 'react';

import { ImportError } from '@/src/import-export/ImportError';
import { createImportDraft, type ImportDraft } from '@/src/import-export/setlist/importDraft';
import { readCues } from '@/src/import-export/setlist/readCues';
import { readSetlistFile } from '@/src/import-export/setlist/readSetlistFile';
import { readTable } from '@/src/import-export/setlist/readTable';
import type { ParsedSetlist } from '@/src/import-export/setlist/types';
import { findCueLimitProblem } from '@/src/project/cues/cueEdits';
import { useServices, useSettingsStore } from '@/src/runtime/appContext';
import { useProjectStore } from '@/src/runtime/projectContext';

export interface SetlistPreview extends ParsedSetlist {
  draft: ImportDraft;
  /** Why the cues cannot be added, or null if they can. */
  problem: string | null;
}

interface SetlistImport {
  /** Null until a file or pasted text has been read. */
  preview: SetlistPreview | null;
  sourceError: string | null;
  isReading: boolean;
  pickFile: () => Promise<void>;
  readText: (text: string) => void;
  setDraft: (draft: ImportDraft | null) => void;
}

export function useSetlistImport(): SetlistImport {
  const { fileExchange } = useServices();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [sourceError, setSourceError] = useState<string | null>(null);
  const [isReading, setIsReading] = useState(false);

  function readText(text: string): void {
    const table = readTable(text);
    const isEmpty = table.bodyRows.length === 0 && table.headerRow === null;
    setSourceError(
      isEmpty ? 'This list is empty. Choose another file, or paste your cues below.' : null,
    );
    setDraft(isEmpty ? null : createImportDraft(table));
  }

  async function pickFile(): Promise<void> {
    setIsReading(true);
    try {
      const file = await fileExchange.pickFile();
      if (file) readText(await readSetlistFile(file));
    } catch (error) {
      setSourceError(
        error instanceof ImportError
          ? error.message
          : 'This file couldn’t be read. Check that it has downloaded, and try again.',
      );
    } finally {
      setIsReading(false);
    }
  }

  return { preview: usePreview(draft), sourceError, isReading, pickFile, readText, setDraft };
}

function usePreview(draft: ImportDraft | null): SetlistPreview | null {
  const firstProgramNumber = useSettingsStore((state) => state.settings.firstProgramNumber);
  const channel = useProjectStore((state) => state.content.project.defaultChannel);
  const cueCount = useProjectStore((state) => state.content.cues.length);

  return useMemo(() => {
    if (!draft) return null;
    if (!draft.roles.includes('title')) {
      return {
        draft,
        cues: [],
        warnings: [],
        problem: 'Tap the column that has the titles, and choose Title.',
      };
    }
    const { cues, warnings } = readCues(draft.table, draft.roles, { channel, firstProgramNumber });
    const problem =
      cues.length === 0
        ? 'No cues were found. Check which column is the title.'
        : findCueLimitProblem(cueCount, cues.length);
    return { draft, cues, warnings, problem };
  }, [draft, channel, firstProgramNumber, cueCount]);
}
