import type { ReactNode } from 'react';

export function PlanReviewScreen(): ReactNode {
  return null;
}
