import type { ShareInput } from '../test/fakeShareReceiver';

/** Shares as other apps send them. */
export const SAMPLE_SHARES = {
  'Web page': {
    text: 'https://example.com/guides/tax-return',
    title: 'How to file your tax return',
  },
  'Bare link': { text: 'https://example.com/wiki/Kanban_(development)' },
  Quote: {
    text: '"Limit the work in progress, and finish before you start."\n https://example.com/kanban#:~:text=Limit',
  },
  Note: { text: '\n Buy milk\r\n2 litres, semi-skimmed' },
  List: { text: 'Weekend trip\n- Book the train\n- Reserve a table\n- Pack the camera' },
  'Very long text': { text: `Meeting transcript\n${'We reviewed the open items. '.repeat(2000)}` },
  Photo: { hasFiles: true },
} satisfies Record<string, ShareInput>;

/** What the stand-in microphone can hear. */
export const VOICE_PHRASES = {
  'Two tasks':
    'Remind me to pick up the prescription tomorrow at noon, and pay the rent on Friday.',
  'Mark done': 'Mark the invoice done.',
  Reschedule: 'Move the dentist to Friday.',
  Workload: 'Analyze my workload.',
  Silence: '',
};
