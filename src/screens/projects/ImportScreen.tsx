import { type ReactElement, useCallback, useState } from 'react';

import { BackButton, useNavigateBack } from '@/src/components/BackButton';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { HeaderBar } from '@/src/components/HeaderBar';
import { LoadingState } from '@/src/components/LoadingState';
import { Pane } from '@/src/components/Pane';
import { Screen } from '@/src/components/Screen';
import { useResource } from '@/src/hooks/useResource';
import { ImportError } from '@/src/import-export/ImportError';
import { readProjectFile } from '@/src/import-export/readProjectFile';
import { useServices } from '@/src/runtime/appContext';

import { ProjectFilePreview } from './ProjectFilePreview';

const OPEN_FAILURE_TEXT =
  'This file couldn’t be opened. Save it to this device, then import it from Shows.';

/** Offers to import the file at `url`, from another app. An open show stays open underneath. */
export function ImportScreen({ url }: { url: string }): ReactElement {
  const { fileExchange, createUuid } = useServices();
  const navigateBack = useNavigateBack();
  const [checkedFraction, setCheckedFraction] = useState(0);
  const readContent = useCallback(
    async () => readProjectFile(await fileExchange.openFile(url), createUuid, setCheckedFraction),
    [fileExchange, url, createUuid],
  );
  const content = useResource(readContent);

  return (
    <Screen>
      <Pane>
        <HeaderBar left={<BackButton />} title="Import" />
        {content.status === 'loading' && (
          <LoadingState label={`Checking the file… ${Math.round(checkedFraction * 100)}%`} />
        )}
        {content.status === 'ready' && <ProjectFilePreview content={content.value} />}
        {content.status === 'failed' && (
          <EmptyState
            icon="file-alert-outline"
            title="Couldn’t import the file"
            message={
              content.error instanceof ImportError ? content.error.message : OPEN_FAILURE_TEXT
            }
          >
            <Button label="Close" variant="filled" size="large" onPress={navigateBack} />
          </EmptyState>
        )}
      </Pane>
    </Screen>
  );
}
