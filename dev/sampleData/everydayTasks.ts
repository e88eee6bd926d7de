import type { TaskOutline } from './boardBuilder';

export const TAG_NAMES = ['work', 'school', 'home', 'money', 'health'];

const GROUPS = [
  {
    fields: { tagNames: ['work'], categoryName: 'Work' },
    titles: [
      'Send the weekly update',
      'Review the design mockups',
      'Prepare the client demo',
      'Fix the signup form',
      'Write the release notes',
      'Plan the next sprint',
      'Update the project budget',
      'Answer the support backlog',
    ],
  },
  {
    fields: { tagNames: ['school'], categoryName: 'Study' },
    titles: [
      'Hand in the lab report',
      'Summarize the lecture notes',
      'Revise for the quiz',
      'Outline the history essay',
      'Return the library books',
    ],
  },
  {
    fields: { tagNames: ['home'], categoryName: 'Personal' },
    titles: ['Do the weekly shop', 'Clear out the garage', 'Fix the kitchen tap'],
  },
  { fields: { tagNames: ['money'] }, titles: ['Pay the electricity bill', 'File the receipts'] },
  {
    fields: { tagNames: ['health'], categoryName: 'Personal' },
    titles: ['Go for a 5 km run', 'Pick up the prescription'],
  },
];

/** Titles with a matching tag and category, for completion history and generated boards. */
export const EVERYDAY_TASKS: TaskOutline[] = GROUPS.flatMap(({ fields, titles }) =>
  titles.map((title) => ({ title, ...fields })),
);
