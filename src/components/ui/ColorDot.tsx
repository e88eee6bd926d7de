import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A decorative dot in a user-chosen `color`, such as a tag's. */
export function ColorDot({ color, size = 8 }: { color: string; size?: number }): ReactNode {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
  );
}
