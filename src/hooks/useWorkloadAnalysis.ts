import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/components/App/ServicesContext';
import { getTasksToAnalyze, summarizeOpenTask } from '@/domain/openTaskSummary';
import type { WorkloadAnalysis } from '@/domain/workloadReview';
import { selectOpenTasks } from '@/store/selectors';
import { requestWorkloadReport } from '@/store/thunks/assistant';

import { type AiRequestState, useAiRequest } from './useAiRequest';
import { useAppSelector, useAppStore } from './useStore';

export interface WorkloadAnalysisModel {
  /** The latest answer. It stays while a refresh is pending and after one fails. */
  analysis: WorkloadAnalysis | null;
  request: AiRequestState;
  hasOpenTasks: boolean;
  refresh: () => void;
  cancel: () => void;
}

/** Requests a report on mount, which follows the user's Send, and on each `refresh`. */
export function useWorkloadAnalysis(question: string): WorkloadAnalysisModel {
  const { device } = useServices();
  const store = useAppStore();
  const hasOpenTasks = useAppSelector((state) => selectOpenTasks(state).length > 0);
  const isOnline = useAppSelector((state) => state.assistant.isOnline);
  const { state: request, run, reset } = useAiRequest();
  const [analysis, setAnalysis] = useState<WorkloadAnalysis | null>(null);

  const analyze = (): void => {
    const openTasks = selectOpenTasks(store.getState());
    if (openTasks.length === 0) return;

    const sentTasks = getTasksToAnalyze(openTasks);
    const clock = { requestedAt: new Date(), timeZone: device.getTimeZone() };
    void run((options) =>
      requestWorkloadReport(question, sentTasks.map(summarizeOpenTask), options),
    ).then((report) => {
      if (!report) return;
      setAnalysis({ report, question, sentTasks, openTaskCount: openTasks.length, ...clock });
    });
  };

  const analyzeOnMount = useEffectEvent(analyze);
  useEffect(() => {
    analyzeOnMount();
  }, []);

  const isReconnected = isOnline && request.status === 'failed' && request.failure === 'offline';

  return {
    analysis,
    request: analysis && isReconnected ? { status: 'idle' } : request,
    hasOpenTasks,
    refresh: analyze,
    cancel: reset,
  };
}
