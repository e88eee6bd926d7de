import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type RefObject, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { type ScreenScrollView, useConfirm } from '@/components/ui';
import { type AiRequest, getPromptError, isPromptValid, type PromptMode } from '@/domain/aiRequest';
import type { TaskProposal } from '@/domain/taskProposal';
import { toastActions } from '@/store/slices/toastSlice';
import { clearHistory, requestTaskProposal } from '@/store/thunks/assistant';

import { type AiRequestState, useAiRequest } from './useAiRequest';
import { useAppDispatch, useAppSelector } from './useStore';

interface Assistant {
  mode: PromptMode;
  prompt: string;
  promptError: string | undefined;
  canSend: boolean;
  isOnline: boolean;
  request: AiRequestState;
  /** An answer that was not opened: it is empty, or it arrived while another screen was showing. */
  unopenedProposal: TaskProposal | null;
  /** Finished requests, newest first. */
  history: AiRequest[];
  setMode(mode: PromptMode): void;
  setPrompt(prompt: string): void;
  sendPrompt(): void;
  cancelRequest(): void;
  openProposal(proposal: TaskProposal): void;
  openVoice(): void;
  reuseRequest(request: AiRequest): void;
  confirmClearHistory(): void;
}

export function useAssistant(scrollRef: RefObject<ScreenScrollView | null>): Assistant {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { history, isOnline } = useAppSelector((state) => state.assistant);
  const { state: request, run, reset } = useAiRequest();
  const [mode, setMode] = useState<PromptMode>('create');
  const [prompt, setPrompt] = useState('');
  const [unopenedProposal, setUnopenedProposal] = useState<TaskProposal | null>(null);
  const sentPromptRef = useRef('');
  useScrollToTop(scrollRef);

  function clearResult(): void {
    reset();
    setUnopenedProposal(null);
  }

  function openProposal(plan: TaskProposal): void {
    setUnopenedProposal(null);
    // Text that was typed after sending belongs to the next request.
    setPrompt((current) => (current.trim() === sentPromptRef.current ? '' : current));
    navigation.navigate('PlanReview', { plan });
  }

  async function sendPrompt(): Promise<void> {
    if (!isPromptValid(mode, prompt)) return;
    Keyboard.dismiss();
    clearResult();
    const text = prompt.trim();
    if (mode === 'analyze') {
      if (isOnline) navigation.navigate('WorkloadReport', { question: text });
      return;
    }

    sentPromptRef.current = text;
    const proposal = await run((options) => requestTaskProposal(mode, text, options));
    if (!proposal) return;
    const hasTasks = proposal.tasks.length > 0;
    if (hasTasks && navigation.isFocused()) return openProposal(proposal);
    setUnopenedProposal(proposal);
    if (hasTasks) {
      dispatch(toastActions.showToast({ message: 'The assistant has answered', tone: 'success' }));
    }
  }

  async function reuseRequest(reused: AiRequest): Promise<void> {
    if (reused.mode === 'voice' && reused.prompt === '') return navigation.navigate('Voice');
    const text = prompt.trim();
    const isTextKept = text === '' || history.some((entry) => entry.prompt === text);
    const question = { title: 'Replace what you typed?', confirmLabel: 'Replace' };
    if (!isTextKept && !(await confirm(question))) return;

    clearResult();
    setMode(reused.mode === 'voice' ? 'create' : reused.mode);
    setPrompt(reused.prompt);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  async function confirmClearHistory(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear recent requests?',
      message: 'Tasks that you added stay on your board.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(clearHistory());
  }

  // The screen shows connectivity and the paywall from their own state, which can change later.
  const isFailureShownElsewhere =
    request.status === 'failed' && ['offline', 'paymentRequired'].includes(request.failure);

  return {
    mode,
    prompt,
    promptError: getPromptError(prompt),
    canSend: isPromptValid(mode, prompt) && request.status !== 'pending',
    isOnline,
    request: isFailureShownElsewhere ? { status: 'idle' } : request,
    unopenedProposal,
    history: history.filter(({ status }) => status !== 'pending'),
    setMode: (nextMode) => {
      reset();
      setMode(nextMode);
    },
    setPrompt,
    sendPrompt: () => void sendPrompt(),
    cancelRequest: reset,
    openProposal,
    openVoice: () => {
      Keyboard.dismiss();
      navigation.navigate('Voice');
    },
    reuseRequest: (reused) => void reuseRequest(reused),
    confirmClearHistory: () => void confirmClearHistory(),
  };
}
