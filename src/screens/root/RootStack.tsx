import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function RootStack(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      {/* A back swipe would compete with the faders and could close the show. */}
      <Stack.Screen name="project/[id]" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
