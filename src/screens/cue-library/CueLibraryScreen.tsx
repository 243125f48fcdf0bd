import { type ReactElement, useState } from 'react';

import { Pane } from '@/src/components/Pane';
import { Screen } from '@/src/components/Screen';
import { SplitView } from '@/src/components/SplitView';
import { appendCues, type CueFields } from '@/src/project/cues/cueEdits';
import { EMPTY_CUE_FILTER } from '@/src/project/defaults';
import { useServices } from '@/src/runtime/appContext';
import { useApplyEdit, useProjectSession } from '@/src/runtime/projectContext';

import { DiscardDialog } from './DiscardDialog';
import { CueFormPanel } from './form/CueFormPanel';
import { type FormTarget, useCueEditor } from './form/useCueEditor';
import { ImportSheet } from './import/ImportSheet';
import { LibraryPrompt } from './LibraryPrompt';
import { CueListPane } from './list/CueListPane';
import { useLibraryLayout } from './useLibraryLayout';

interface CueLibraryScreenProps {
  initialFormTarget: FormTarget | null;
  isImportInitiallyOpen: boolean;
}

/** Holds the filter and the form's values, so that they survive a change between the two layouts. */
export function CueLibraryScreen({
  initialFormTarget,
  isImportInitiallyOpen,
}: CueLibraryScreenProps): ReactElement {
  const { isSplit, sidebarWidth } = useLibraryLayout();
  const { createUuid } = useServices();
  const { projectStore } = useProjectSession();
  const applyEdit = useApplyEdit();
  const [filter, setFilter] = useState(EMPTY_CUE_FILTER);
  const [revealedCueId, setRevealedCueId] = useState(initialFormTarget?.cueId ?? null);
  const [isImportOpen, setIsImportOpen] = useState(isImportInitiallyOpen);
  const editor = useCueEditor(initialFormTarget, addCues);

  function addCues(newCues: readonly CueFields[]): boolean {
    if (!applyEdit((content) => appendCues(content, newCues, createUuid))) return false;
    setFilter(EMPTY_CUE_FILTER);
    setRevealedCueId(projectStore.getState().content.cues.at(-newCues.length)?.id ?? null);
    return true;
  }

  const actions = { onAddCue: () => editor.openForm(null), onImport: () => setIsImportOpen(true) };
  const listPane = (
    <CueListPane
      filter={filter}
      onFilterChange={setFilter}
      selectedCueId={editor.cue?.id ?? null}
      revealedCueId={revealedCueId}
      onOpenCue={editor.openForm}
      {...actions}
    />
  );
  const formPanel = editor.isOpen ? <CueFormPanel editor={editor} /> : null;

  return (
    <Screen>
      {isSplit ? (
        <SplitView sidebar={listPane} sidebarWidth={sidebarWidth}>
          {formPanel ?? <LibraryPrompt {...actions} />}
        </SplitView>
      ) : (
        <Pane>
          {listPane}
          {formPanel}
        </Pane>
      )}
      {isImportOpen && <ImportSheet onAddCues={addCues} onClose={() => setIsImportOpen(false)} />}
      {editor.discardPrompt && (
        <DiscardDialog
          title="Discard your changes?"
          message="This cue has changes that aren’t saved."
          {...editor.discardPrompt}
        />
      )}
    </Screen>
  );
}
