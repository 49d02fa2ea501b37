import { type Size } from '@curve-sketch/core/plot';
import { useCallback, useState } from 'react';
import { type LayoutChangeEvent } from 'react-native';

/** A view's size once it is known. A screen that is hidden measures 0 and keeps the size that it had. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const [width, height] = [Math.floor(layout.width), Math.floor(layout.height)];
    if (width === 0 || height === 0) return;
    setSize((known) => (known?.width === width && known.height === height ? known : { width, height }));
  }, []);
  return [size, onLayout];
}
