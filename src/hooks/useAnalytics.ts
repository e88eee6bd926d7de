import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { type RefObject, useCallback, useRef, useState } from 'react';

import { useNow } from '@/components/Clock/ClockContext';
import type { ScreenScrollView } from '@/components/ui';
import type { Session } from '@/db/database';
import { findAnalyticsReport } from '@/db/repositories/analytics';
import type { AnalyticsReport, RangeDays } from '@/domain/analytics';

import { type QueryState, useDatabaseQuery } from './useDatabaseQuery';

interface AnalyticsModel {
  scrollRef: RefObject<ScreenScrollView | null>;
  rangeDays: RangeDays;
  report: QueryState<AnalyticsReport>;
  selectRange(rangeDays: RangeDays): void;
  openBoard(): void;
}

/** Queries after each commit and at midnight, while the tab is visible. */
export function useAnalytics(): AnalyticsModel {
  const navigation = useNavigation();
  const [rangeDays, selectRange] = useState<RangeDays>(7);
  const scrollRef = useRef<ScreenScrollView>(null);
  useScrollToTop(scrollRef);

  const todayMs = startOfDay(useNow()).getTime();
  const query = useCallback(
    (session: Session) => findAnalyticsReport(session, rangeDays, new Date(todayMs)),
    [rangeDays, todayMs],
  );
  const report = useDatabaseQuery(query, useIsFocused());

  return {
    scrollRef,
    rangeDays,
    report,
    selectRange,
    openBoard: () => navigation.navigate('Tabs', { screen: 'Board' }),
  };
}
