import type { ReactNode } from 'react';

export function WorkloadReportScreen(): ReactNode {
  return null;
}
