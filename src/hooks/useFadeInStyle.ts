import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE_IN_MS = 180;

/** Fades a view in when it mounts. Unlike with `entering`, its fields can take focus at once. */
export function useFadeInStyle(): ReturnType<typeof useAnimatedStyle<{ opacity: number }>> {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_IN_MS })), [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
