import { useEffect, useState } from 'react';

import type { Session } from '@/db/database';
import { runQuery } from '@/store/thunks/query';

import { useAppDispatch, useAppSelector } from './useStore';

export type QueryState<Data> =
  { status: 'loading' } | { status: 'ready'; data: Data } | { status: 'failed'; retry: () => void };

/**
 * Runs `query`, and again after each commit or when `query` changes, so memoize it. The previous
 * result stays until the next arrives. While `isEnabled` is false it neither queries nor re-renders.
 */
export function useDatabaseQuery<Data>(
  query: (session: Session) => Promise<Data>,
  isEnabled = true,
): QueryState<Data> {
  const dispatch = useAppDispatch();
  const revision = useAppSelector((state) => (isEnabled ? state.revision : null));
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });

  useEffect(() => {
    if (revision === null) return;
    let isCurrent = true;
    const retry = (): void => setAttemptCount((count) => count + 1);

    dispatch(
      runQuery(async (session) => {
        // A query that was superseded while it waited in the queue is skipped.
        if (!isCurrent) return;
        const data = await query(session);
        if (isCurrent) setState({ status: 'ready', data });
      }),
    ).catch(() => isCurrent && setState({ status: 'failed', retry }));

    return () => {
      isCurrent = false;
    };
  }, [dispatch, query, revision, attemptCount]);

  return state;
}
