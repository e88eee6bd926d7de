import type { ReactNode } from 'react';

import { LabelsScreen } from './settings/LabelsScreen';

export function CategoriesScreen(): ReactNode {
  return <LabelsScreen kind="category" />;
}
