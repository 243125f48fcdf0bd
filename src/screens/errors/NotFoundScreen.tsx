import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { Pane } from '@/src/components/Pane';

const TEXTS = {
  page: {
    title: 'Page not found',
    message: 'This link doesn’t lead anywhere in Cuelight.',
  },
  project: {
    title: 'Show not found',
    message: 'This show isn’t on this device. If you deleted it, look in Recently deleted.',
  },
};

export function NotFoundScreen({ subject }: { subject: keyof typeof TEXTS }): ReactElement {
  return (
    <Pane>
      <EmptyState icon="map-marker-question-outline" {...TEXTS[subject]}>
        <Button
          label="Go to Shows"
          variant="filled"
          size="large"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Pane>
  );
}
