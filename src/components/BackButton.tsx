import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from './Button';

/** Goes back, or to the start screen if a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(): ReactElement {
  return <IconButton icon="chevron-left" label="Back" onPress={navigateBack} />;
}
