import { z } from 'zod/v3';

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  remindersEnabled: z.boolean().default(true),
  crashReportsEnabled: z.boolean().default(false),
  hasSeenDragHint: z.boolean().default(false),
  hasDismissedExactAlarmOffer: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
