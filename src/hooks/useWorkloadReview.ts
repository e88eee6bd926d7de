import { useCallback, useMemo, useState } from 'react';

import { findCompletionHistory } from '@/db/repositories/completionHistory';
import type { Session } from '@/db/database';
import { findStoredTaskIds } from '@/db/repositories/taskQueries';
import { toggleValue } from '@/domain/boardColumns';
import { describePace, getPace } from '@/domain/pace';
import { formatCount } from '@/domain/text';
import type { RiskLevel } from '@/domain/workloadReport';
import {
  getLevelAfterMoves,
  reviewWorkload,
  type WorkloadAnalysis,
  type WorkloadReview,
} from '@/domain/workloadReview';
import { selectOpenTasks } from '@/store/selectors';
import { updateTasks } from '@/store/thunks/tasks';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useAppSelector, useRunThunk } from './useStore';

export interface WorkloadReviewModel {
  review: WorkloadReview;
  /** Null until the completion history is read. */
  paceText: string | null;
  selectedTaskIds: string[];
  levelAfterMoves: RiskLevel | null;
  isApplying: boolean;
  toggleMove: (taskId: string) => void;
  applyMoves: () => Promise<void>;
}

/** The device's side of a report: current task states, the usual pace and the selected moves. */
export function useWorkloadReview(analysis: WorkloadAnalysis): WorkloadReviewModel {
  const { report, sentTasks, requestedAt } = analysis;
  const runThunk = useRunThunk();
  const openTasks = useAppSelector(selectOpenTasks);
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const [isApplying, setIsApplying] = useState(false);

  const query = useDatabaseQuery(
    useCallback(
      async (session: Session) => {
        const sentIds = sentTasks.map(({ id }) => id);
        const storedIds = await findStoredTaskIds(session, sentIds);
        return {
          deletedIds: new Set(sentIds.filter((id) => !storedIds.has(id))),
          history: await findCompletionHistory(session, requestedAt),
        };
      },
      [sentTasks, requestedAt],
    ),
  );
  const stored = query.status === 'ready' ? query.data : null;

  const review = useMemo(
    () => reviewWorkload(analysis, openTasks, stored?.deletedIds ?? new Set()),
    [analysis, openTasks, stored],
  );
  const selectedMoves = review.moves.filter(
    ({ task, state }) => state === 'available' && !deselectedIds.includes(task.id),
  );

  const applyMoves = async (): Promise<void> => {
    const updates = selectedMoves.map(({ task, toDueAt }) => ({
      taskId: task.id,
      draft: { dueAt: toDueAt },
    }));
    const message = `Moved ${formatCount(updates.length, 'due date')}`;
    setIsApplying(true);
    await runThunk(updateTasks(updates, { message, tone: 'success' }));
    setIsApplying(false);
  };

  return {
    review,
    paceText: stored && describePace(getPace(stored.history, openTasks, requestedAt)),
    selectedTaskIds: selectedMoves.map(({ task }) => task.id),
    levelAfterMoves: getLevelAfterMoves(report, review, selectedMoves.length),
    isApplying,
    toggleMove: (taskId) => setDeselectedIds((ids) => toggleValue(ids, taskId)),
    applyMoves,
  };
}
