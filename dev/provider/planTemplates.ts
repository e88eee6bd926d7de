import type { Priority } from '../../src/domain/task';

/** `dependsOn` holds task numbers, counted from 1 across all phases. */
type TemplateTask = [title: string, priority: Priority, dependsOn: number[], subtasks?: string[]];

interface PlanTemplate {
  tagName: string;
  phases: Record<string, TemplateTask[]>;
}

export const PLAN_TEMPLATES: (PlanTemplate & { pattern: RegExp })[] = [
  {
    pattern: /\b(?:portfolio|website|site|blog)\b/i,
    tagName: 'website',
    phases: {
      Content: [
        ['Pick five projects to show', 'high', []],
        ['Write the case studies', 'medium', [1], ['Outline each one', 'Draft', 'Proofread']],
        ['Collect screenshots and photos', 'low', [1]],
      ],
      Build: [
        ['Design the home page', 'high', [2]],
        ['Build the project pages', 'medium', [3, 4]],
        ['Add the about and contact pages', 'low', [4]],
      ],
      Launch: [
        ['Test on a phone and a laptop', 'medium', [5, 6], ['Links', 'Contact form', 'Load time']],
        ['Connect the domain', 'medium', []],
        ['Publish and share the site', 'high', [7, 8]],
      ],
    },
  },
  {
    pattern: /\b(?:move|moving|relocate)\b/i,
    tagName: 'home',
    phases: {
      Prepare: [
        ['Give notice on the current home', 'high', []],
        ['Get three moving quotes', 'medium', []],
        ['Book the movers', 'high', [2]],
      ],
      Pack: [
        ['Sell or donate what stays behind', 'low', []],
        ['Pack room by room', 'medium', [4], ['Storage', 'Living room', 'Bedroom', 'Kitchen']],
        ['Change your address', 'medium', [1], ['Bank', 'Employer', 'Mail forwarding']],
      ],
      Move: [
        ['Transfer power and internet', 'high', [1]],
        ['Pack a first-night box', 'low', [5]],
        ['Move and hand over the keys', 'high', [3, 5]],
      ],
    },
  },
  {
    pattern: /\b(?:exams?|finals|revise|study|midterms?)\b/i,
    tagName: 'school',
    phases: {
      Organize: [
        ['List the topics on the syllabus', 'high', []],
        ['Gather notes and past papers', 'medium', []],
      ],
      Learn: [
        ['Work through the hardest topics', 'high', [1, 2]],
        ['Make flashcards for key ideas', 'low', [3]],
        ['Review the remaining topics', 'medium', [1]],
      ],
      Practice: [
        ['Sit a timed past paper', 'high', [3, 5], ['Sit it', 'Mark it', 'List the mistakes']],
        ['Go back over the mistakes', 'medium', [6]],
        ['Do a light final review', 'medium', [7]],
      ],
    },
  },
  {
    pattern: /\b(?:offsite|party|wedding|conference|event|workshop)\b/i,
    tagName: 'event',
    phases: {
      Decide: [
        ['Agree on the goal and budget', 'high', []],
        ['Settle the date and guest list', 'high', [1]],
      ],
      Book: [
        ['Book the venue', 'high', [2], ['Shortlist three', 'Compare quotes', 'Pay the deposit']],
        ['Send the invitations', 'medium', [3]],
        ['Arrange food and travel', 'medium', [3]],
      ],
      Host: [
        ['Share the schedule', 'low', [4]],
        ['Confirm final numbers', 'medium', [4, 5]],
        ['Host the day', 'high', [6, 7]],
      ],
    },
  },
];

export const GENERAL_TEMPLATE: PlanTemplate = {
  tagName: 'project',
  phases: {
    Define: [
      ['Write down what done looks like', 'high', []],
      ['Gather what you need', 'medium', [1], ['People', 'Tools', 'Budget']],
    ],
    Make: [
      ['Finish a rough first version', 'high', [2]],
      ['Ask two people for feedback', 'medium', [3]],
      ['Work in the feedback', 'medium', [4]],
    ],
    Finish: [
      ['Do a final check', 'low', [5]],
      ['Deliver the result', 'high', [6]],
    ],
  },
};
