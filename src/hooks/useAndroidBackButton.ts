import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Runs `onBack` in place of navigating back. The component that mounted last has priority. */
export function useAndroidBackButton(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(() => {
    if (isEnabled) onBack();
    return isEnabled;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
