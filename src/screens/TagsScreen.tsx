import type { ReactNode } from 'react';

import { LabelsScreen } from './settings/LabelsScreen';

export function TagsScreen(): ReactNode {
  return <LabelsScreen kind="tag" />;
}
