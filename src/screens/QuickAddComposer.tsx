import type { ReactNode } from 'react';

import type { TaskStatus } from '@/domain/task';

interface QuickAddComposerProps {
  isOpen: boolean;
  status: TaskStatus;
  onClose: () => void;
}

export function QuickAddComposer(_props: QuickAddComposerProps): ReactNode {
  return null;
}
