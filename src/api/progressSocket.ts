import { z } from 'zod/v3';

import { PROGRESS_STAGES, type RequestProgress } from '@/domain/aiRequest';
import { integerSchema } from '@/domain/schemas';

const progressEventSchema = z.object({
  requestId: z.string(),
  stage: z.enum(PROGRESS_STAGES),
  taskCount: integerSchema,
});

interface ProgressSocketOptions {
  apiBaseUrl: string;
  accessToken: string;
  requestId: string;
  onProgress(progress: RequestProgress): void;
}

function parseProgressEvent(data: string): z.infer<typeof progressEventSchema> | undefined {
  try {
    return progressEventSchema.safeParse(JSON.parse(data)).data;
  } catch {
    return undefined;
  }
}

/**
 * Reports the progress of `requestId` until the returned function closes the socket.
 * Progress is optional, so connection errors and unknown messages are ignored.
 */
export function openProgressSocket(options: ProgressSocketOptions): () => void {
  const socket = new WebSocket(`${options.apiBaseUrl.replace(/^http/, 'ws')}/ai/progress`);
  socket.onopen = () => {
    socket.send(JSON.stringify({ type: 'authenticate', token: options.accessToken }));
  };
  socket.onmessage = ({ data }) => {
    const event = parseProgressEvent(String(data));
    if (event?.requestId === options.requestId) {
      options.onProgress({ stage: event.stage, taskCount: event.taskCount });
    }
  };
  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.close();
  };
}
