import type { TaskProposal } from '@/domain/taskProposal';

export type AssistantRouteParams = {
  Paywall: undefined;
  PlanReview: { plan: TaskProposal };
  WorkloadReport: { question: string };
  Voice: undefined;
};
