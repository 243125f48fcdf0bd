import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Runs `onBack` in place of navigating back. The handler that was enabled last has priority. */
export function useAndroidBackButton(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
