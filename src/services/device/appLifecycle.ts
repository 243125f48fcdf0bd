import { AppState } from 'react-native';

import type { AppLifecycle } from '@/src/services/Services';

export const appLifecycle: AppLifecycle = {
  onActiveChange(listener) {
    // iOS's `inactive` counts as leaving: the app switcher can end the app from that state.
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
