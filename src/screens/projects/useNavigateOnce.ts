import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Returns a `router.push` that works once each time the screen is focused, despite double taps. */
export function useNavigateOnce(): (href: Href) => void {
  const canNavigateRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      canNavigateRef.current = true;
      return () => {
        canNavigateRef.current = false;
      };
    }, []),
  );

  return (href) => {
    if (!canNavigateRef.current) return;
    canNavigateRef.current = false;
    router.push(href);
  };
}
