import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is null until it is laid out, and its `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
