/** The stand-in provider's HTTP layer: the part of the OpenAI protocol that the server uses. */

import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod/v3';

import { answerAnalysis } from './analysisAnswer';
import { answerCreate } from './createAnswer';
import { answerPlan } from './planAnswer';
import { analysisInputSchema, requestInputSchema } from './protocol';
import { readSpeechPhrase } from './speechAudio';
import { answerVoice } from './voiceAnswer';

export interface ProviderOptions {
  /** The wait before each chat completion starts. */
  responseDelayMs: number;
  /** The wait before each task of a streamed plan, which makes its progress visible. */
  planTaskDelayMs: number;
}

/** The stand-in cannot recognize speech, so every real recording gets this transcript. */
export const FALLBACK_TRANSCRIPT =
  'Remind me to pick up the prescription tomorrow at noon, and pay the rent on Friday.';

/** A model streams about four characters per chunk. */
const TOKEN_PATTERN = /.{1,4}/gsu;

/** The answer to a user message, by the name of the requested JSON schema. */
const ANSWERS = {
  CreateOutput: (input: unknown) => answerCreate(requestInputSchema.parse(input)),
  PlanOutput: (input: unknown) => answerPlan(requestInputSchema.parse(input)),
  VoiceOutput: (input: unknown) => answerVoice(requestInputSchema.parse(input)),
  AnalysisOutput: (input: unknown) => answerAnalysis(analysisInputSchema.parse(input)),
};

const chatRequestSchema = z.object({
  model: z.string(),
  messages: z.tuple([z.unknown(), z.object({ content: z.string() })]),
  stream: z.literal(true),
  response_format: z.object({
    json_schema: z.object({ name: z.enum(Object.keys(ANSWERS) as [keyof typeof ANSWERS]) }),
  }),
});

export function createProviderServer(options: ProviderOptions): Server {
  /** The total time spent on requests, which the benchmark subtracts from the server's. */
  const statistics = { processingMs: 0 };
  return createServer(async (request, response) => {
    if (request.url === '/statistics') return sendJson(response, 200, statistics);
    const startedAt = performance.now();
    try {
      await routeRequest(request, response, options);
    } catch (error) {
      const message = error instanceof Error ? error.message : String(error);
      sendJson(response, 400, { error: { type: 'invalid_request_error', message } });
    }
    statistics.processingMs += performance.now() - startedAt;
  });
}

async function routeRequest(
  request: IncomingMessage,
  response: ServerResponse,
  options: ProviderOptions,
): Promise<void> {
  switch (`${request.method} ${request.url}`) {
    case 'GET /health':
      return sendJson(response, 200, { status: 'ok' });
    case 'POST /v1/chat/completions':
      return streamCompletion(request, response, options);
    case 'POST /v1/audio/transcriptions':
      return sendJson(response, 200, { text: await transcribeUpload(request) });
    default:
      return sendJson(response, 404, { error: { message: 'No endpoint has this path.' } });
  }
}

async function streamCompletion(
  request: IncomingMessage,
  response: ServerResponse,
  options: ProviderOptions,
): Promise<void> {
  const { model, messages, response_format } = chatRequestSchema.parse(await json(request));
  const schemaName = response_format.json_schema.name;
  const content = JSON.stringify(ANSWERS[schemaName](JSON.parse(messages[1].content)));
  const taskDelayMs = schemaName === 'PlanOutput' ? options.planTaskDelayMs : 0;

  const writeChunk = (delta: object, finishReason: 'stop' | null): void => {
    const choices = [{ index: 0, delta, finish_reason: finishReason }];
    const chunk = { id: 'stand-in', object: 'chat.completion.chunk', created: 0, model, choices };
    response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  };

  if (options.responseDelayMs > 0) await sleep(options.responseDelayMs);
  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  for (const part of content.split(/(?=\{"title":)/)) {
    if (taskDelayMs > 0) await sleep(taskDelayMs);
    for (const [token] of part.matchAll(TOKEN_PATTERN)) writeChunk({ content: token }, null);
  }
  writeChunk({}, 'stop');
  response.end('data: [DONE]\n\n');
}

async function transcribeUpload(request: IncomingMessage): Promise<string> {
  const headers = { 'Content-Type': request.headers['content-type'] ?? '' };
  const body = new Response(new Uint8Array(await buffer(request)), { headers });
  const file = z.instanceof(Blob).parse((await body.formData()).getAll('file')[0]);
  return readSpeechPhrase(new Uint8Array(await file.arrayBuffer())) ?? FALLBACK_TRANSCRIPT;
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
