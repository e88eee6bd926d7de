import type { ReactNode } from 'react';

export function VoiceScreen(): ReactNode {
  return null;
}
