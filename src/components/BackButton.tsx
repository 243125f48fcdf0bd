import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from './Button';

/** Returns a function that goes back, or to the start screen if a link opened the caller. */
export function useNavigateBack(): () => void {
  const navigation = useNavigation();
  return () => {
    // A screen takes touches while it slides out, so a double tap would close the next one too.
    // Unlike the queued `router.back`, `goBack` changes the focus at once.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}

export function BackButton(): ReactElement {
  return <IconButton icon="chevron-left" label="Back" onPress={useNavigateBack()} />;
}
