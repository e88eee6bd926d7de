import type { ReactNode } from 'react';

export function ShareSheetHost(): ReactNode {
  return null;
}
