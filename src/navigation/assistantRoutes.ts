export type AssistantRouteParams = {
  Paywall: undefined;
  PlanReview: { plan: unknown };
  WorkloadReport: { question: string };
  Voice: undefined;
};
