import type { ReactNode } from 'react';

import { LoadingState, Skeleton } from '@/components/ui';
import { RADIUS } from '@/constants/theme';

const CARD_HEIGHTS = [72, 240, 180];

export function AnalyticsSkeleton(): ReactNode {
  return (
    <LoadingState label="Loading analytics">
      {CARD_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} radius={RADIUS.panel} />
      ))}
    </LoadingState>
  );
}
