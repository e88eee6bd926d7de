import type { IconName } from '@/components/ui';
import type { AiRequest, PromptMode } from '@/domain/aiRequest';

export const MODE_ICONS: Record<AiRequest['mode'], IconName> = {
  create: 'sparkles',
  plan: 'git-branch-outline',
  analyze: 'pulse',
  voice: 'mic',
};

export const MODE_LABELS: Record<AiRequest['mode'], string> = {
  create: 'Create tasks',
  plan: 'Plan project',
  analyze: 'Analyze workload',
  voice: 'Voice request',
};

export const MODE_OPTIONS = (['create', 'plan', 'analyze'] as const).map((value) => ({
  value,
  label: MODE_LABELS[value],
}));

interface ModeContent {
  placeholder: string;
  /** What leaves the phone when the user sends the request. */
  disclosure: string;
  /** Spells out a `disclosure` that is too long for the prompt box. */
  footnote?: string;
  suggestions: { label: string; prompt: string }[];
}

const TEXT_DISCLOSURE = 'Sends this text and your local time';

export const MODE_CONTENT: Record<PromptMode, ModeContent> = {
  create: {
    placeholder: 'What do you need to do, and by when?',
    disclosure: TEXT_DISCLOSURE,
    suggestions: [
      { label: 'Book the dentist', prompt: 'Call the dentist tomorrow at 5pm' },
      { label: 'Pay the bills', prompt: 'Pay the rent on Friday and the phone bill on Monday' },
      {
        label: 'Prepare for a meeting',
        prompt: 'Finish the slides by Thursday at noon, high priority',
      },
    ],
  },
  plan: {
    placeholder: 'Describe a project and its deadline',
    disclosure: TEXT_DISCLOSURE,
    suggestions: [
      { label: 'Move house in six weeks', prompt: 'Move house in six weeks' },
      {
        label: 'Revise for finals',
        prompt: 'Revise for finals in three weeks. I can study two hours a day.',
      },
      {
        label: 'Run a team offsite',
        prompt: 'Run a team offsite for twelve people in two months',
      },
    ],
  },
  analyze: {
    placeholder: 'Ask a question, or just tap send',
    disclosure: 'Sends a summary of your open tasks',
    footnote:
      'Sent with this text and your local time: each open task’s title, status, priority, due date and subtask counts. Never notes.',
    suggestions: [
      { label: 'What comes first?', prompt: 'What should I do first?' },
      { label: 'Am I overloaded?', prompt: 'Am I taking on too much this week?' },
      { label: 'What can wait?', prompt: 'What can wait until next week?' },
    ],
  },
};
