import { StackActions, useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';
import { v4 as createId } from 'uuid';

import { type ConfirmOptions, playSuccessHaptic, type ToastData } from '@/components/ui';
import type { Labels } from '@/domain/labels';
import {
  buildPlan,
  countRescheduledTasks,
  type Plan,
  type PlanRepairs,
  type PlanTask,
  removePlanTask,
  shiftPlan,
  updatePlanTask,
} from '@/domain/plan';
import {
  type DayRange,
  getPlanRange,
  getPlanSections,
  type PlanSection,
} from '@/domain/planTimeline';
import type { ReminderBlocker } from '@/domain/reminderStatus';
import type { TaskProposal } from '@/domain/taskProposal';
import { formatCount } from '@/domain/text';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { toastActions } from '@/store/slices/toastSlice';
import { createTasks, type NewTask } from '@/store/thunks/tasks';

import { useDraftReminderBlocker } from './useReminderBlocker';
import { useSaveOnce } from './useSaveOnce';
import { useAppDispatch, useAppSelector } from './useStore';

const DISCARD_PLAN_QUESTION: ConfirmOptions = {
  title: 'Discard these tasks?',
  message: 'Nothing has been added to your board.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep reviewing',
  isDestructive: true,
};

/** One opening of the edit sheet. It outlives `isOpen` for the closing animation. */
interface TaskEdit {
  id: string;
  task: PlanTask;
  isOpen: boolean;
}

interface PlanReviewModel {
  plan: Plan;
  repairs: PlanRepairs;
  sections: PlanSection[];
  phaseCount: number;
  range: DayRange | null;
  labels: Labels;
  reminderBlocker: ReminderBlocker | null;
  edit: TaskEdit | null;
  /** Describes the last change to the plan, with Undo. */
  toast: ToastData<string> | null;
  isSaving: boolean;
  saveError: string | null;
  openEdit: (task: PlanTask) => void;
  closeEdit: () => void;
  saveEdit: (task: PlanTask) => void;
  removeTask: (task: PlanTask) => void;
  changeStart: (startDay: Date) => void;
  restorePlan: () => void;
  dismissToast: (id: string) => void;
  addAll: () => void;
}

function convertToNewTask({ id, subtaskTitles, phase, dependsOn, ...draft }: PlanTask): NewTask {
  return { id, source: 'ai', draft, subtaskTitles, phase, dependsOn };
}

/** Holds `proposal` in memory while the user reviews it. Only `addAll` writes. */
export function usePlanReview(proposal: TaskProposal): PlanReviewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const labels = useAppSelector((state) => state.labels);
  const reminderBlocker = useDraftReminderBlocker();
  const { isSaving, saveError, runSave } = useSaveOnce();

  const [{ plan: initialPlan, repairs }] = useState(() => buildPlan(proposal, () => createId()));
  const [plan, setPlan] = useState(initialPlan);
  const [edit, setEdit] = useState<TaskEdit | null>(null);
  const [toast, setToast] = useState<ToastData<string> | null>(null);
  const disableGuard = useLeaveGuard(plan.tasks.length > 0, DISCARD_PLAN_QUESTION);

  const sections = getPlanSections(plan);
  const range = getPlanRange(sections);

  /** Replaces the plan. With a `message`, a toast offers Undo until the next change. */
  function changePlan(nextPlan: Plan, message?: string): void {
    const actions = [{ label: 'Undo', onPress: () => setPlan(plan) }];
    setPlan(nextPlan);
    // The app's toast is drawn over this screen's, and its Undo would take the tap.
    dispatch(toastActions.dismissUndoToast());
    setToast(message ? { id: createId(), message, tone: 'info', actions } : null);
  }

  function closeEdit(): void {
    setEdit((current) => current && { ...current, isOpen: false });
  }

  function saveEdit(edited: PlanTask): void {
    const nextPlan = updatePlanTask(plan, edited);
    const isOther = ({ id }: PlanTask): boolean => id !== edited.id;
    const count = countRescheduledTasks(plan.tasks.filter(isOther), nextPlan.tasks.filter(isOther));
    changePlan(nextPlan, count > 0 ? `${formatCount(count, 'later task')} moved too` : undefined);
    closeEdit();
  }

  function changeStart(startDay: Date): void {
    const dayCount = range ? differenceInCalendarDays(startDay, range.start) : 0;
    if (dayCount === 0) return;
    const distance = `${formatCount(Math.abs(dayCount), 'day')} ${dayCount > 0 ? 'later' : 'earlier'}`;
    changePlan(shiftPlan(plan, dayCount), `Plan moved ${distance}`);
  }

  async function addAll(): Promise<void> {
    setToast(null);
    const message = `${formatCount(plan.tasks.length, 'task')} added`;
    const thunk = createTasks(plan.tasks.map(convertToNewTask), { message, tone: 'success' });
    if (!(await runSave(thunk))) return;
    playSuccessHaptic();
    disableGuard();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Board' }));
  }

  return {
    plan,
    repairs,
    sections,
    phaseCount: sections.filter(({ phaseName }) => phaseName !== null).length,
    range,
    labels,
    reminderBlocker,
    edit,
    toast,
    isSaving,
    saveError,
    openEdit: (task) => {
      setToast(null);
      setEdit({ id: createId(), task, isOpen: true });
    },
    closeEdit,
    saveEdit,
    removeTask: ({ id }) => changePlan(removePlanTask(plan, id), 'Task removed'),
    changeStart,
    restorePlan: () => changePlan(initialPlan),
    dismissToast: (id) => setToast((current) => (current?.id === id ? null : current)),
    addAll: () => void addAll(),
  };
}
