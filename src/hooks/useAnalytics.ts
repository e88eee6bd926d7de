import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import { startOfDay } from 'date-fns';
import { type RefObject, useCallback, useMemo, useRef, useState } from 'react';

import { useNow } from '@/components/Clock/ClockContext';
import type { ScreenScrollView } from '@/components/ui';
import type { Session } from '@/db/database';
import { findAnalyticsData } from '@/db/repositories/analytics';
import { type AnalyticsReport, buildAnalyticsReport, type RangeDays } from '@/domain/analytics';

import { type QueryState, useDatabaseQuery } from './useDatabaseQuery';

interface AnalyticsModel {
  scrollRef: RefObject<ScreenScrollView | null>;
  rangeDays: RangeDays;
  report: QueryState<AnalyticsReport>;
  selectRange(rangeDays: RangeDays): void;
  openBoard(): void;
}

/** Queries after each commit and at midnight, while the tab is visible. A range needs no query. */
export function useAnalytics(): AnalyticsModel {
  const navigation = useNavigation();
  const [rangeDays, selectRange] = useState<RangeDays>(7);
  const scrollRef = useRef<ScreenScrollView>(null);
  useScrollToTop(scrollRef);

  const todayMs = startOfDay(useNow()).getTime();
  const query = useCallback(
    async (session: Session) => {
      const today = new Date(todayMs);
      return { today, ...(await findAnalyticsData(session, today)) };
    },
    [todayMs],
  );
  const state = useDatabaseQuery(query, useIsFocused());
  const report = useMemo(
    (): QueryState<AnalyticsReport> =>
      state.status === 'ready'
        ? { status: 'ready', data: buildAnalyticsReport(state.data, rangeDays, state.data.today) }
        : state,
    [state, rangeDays],
  );

  return {
    scrollRef,
    rangeDays,
    report,
    selectRange,
    openBoard: () => navigation.navigate('Tabs', { screen: 'Board' }),
  };
}
