import type { ReactNode } from 'react';

export function TagsScreen(): ReactNode {
  return null;
}
