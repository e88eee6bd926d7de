import { z } from 'zod/v3';

import type { IncomingShare } from '../shareReceiver';

export type ShareContent = Pick<IncomingShare, 'text' | 'title' | 'hasFiles'>;

export const EMPTY_SHARE: ShareContent = { text: '', title: null, hasFiles: false };

const metadataSchema = z.object({ title: z.string().nullish() });

const payloadSchema = z.object({
  text: z.string().nullish(),
  files: z.array(z.unknown()).nullish(),
  /** Android only. */
  meta: metadataSchema.nullish(),
  /** iOS only. `meta` is the page's metadata as JSON, or empty for a bare link. */
  weburls: z.array(z.object({ url: z.string(), meta: z.string() })).nullish(),
});

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/**
 * Reads the value of expo-share-intent's `onChange` event: JSON on iOS, an object on Android.
 * The library's `parseShareIntent` keeps only one link, and runs a backtracking URL pattern over
 * the whole text, which can be megabytes long.
 */
export function parseSharePayload(value: unknown): ShareContent {
  const payload = payloadSchema.safeParse(
    typeof value === 'string' ? parseJson(value) : value,
  ).data;
  if (!payload) return EMPTY_SHARE;

  const text = payload.text ?? '';
  const pages = payload.weburls ?? [];
  const missingUrls = new Set(pages.map(({ url }) => url).filter((url) => !text.includes(url)));
  const pageTitles = pages.map(({ meta }) => metadataSchema.safeParse(parseJson(meta)).data?.title);
  return {
    text: [text, ...missingUrls].filter(Boolean).join('\n'),
    title: [payload.meta?.title, ...pageTitles].find(Boolean) ?? null,
    hasFiles: Boolean(payload.files?.length),
  };
}
