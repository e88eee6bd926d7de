// An error's message and name can hold task text, and a path can identify the install. This module
// therefore copies only values that match a fixed list or a strict pattern.

interface StackFrame {
  functionName: string | null;
  fileName: string | null;
  line: number | null;
  column: number | null;
}

export interface ErrorDescription {
  errorType: string;
  frames: StackFrame[];
}

const MAX_FRAME_COUNT = 50;

const KNOWN_ERROR_TYPES = new Set([
  'AggregateError',
  'AxiosError',
  'Invariant Violation',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TaskNotFoundError',
  'TypeError',
  'URIError',
  'ZodError',
]);

/** "    at name (location:line:column)", as Hermes and V8 print it. Only the location is required. */
const FRAME_PATTERN = /^ {4}at (?:(.+?) \()?(.+?)(?::(\d{1,9}):(\d{1,9}))?\)?$/;
const FUNCTION_NAME_PATTERN = /^[A-Za-z_$][\w$.<>]{0,99}$/;
const SCRIPT_NAME_PATTERN = /(?:^|[/ ])([\w.-]{1,80}\.(?:jsbundle|bundle|[jt]sx?))(?:$|\?|\/\/&)/;

/**
 * Returns the lines after the stack's header, which repeats the name and the whole message. A stack
 * with any other header yields none, because its message could not be told from its frames.
 */
function getFrameLines({ name, message, stack }: Error): string[] {
  if (typeof stack !== 'string') return [];
  // V8 writes the header before a subclass constructor assigns `name`.
  const header = [name, 'Error']
    .map((type) => (message ? `${type}: ${message}\n` : `${type}\n`))
    .find((candidate) => stack.startsWith(candidate));
  return header ? stack.slice(header.length).split('\n', MAX_FRAME_COUNT) : [];
}

function parseFrames(lines: readonly string[]): StackFrame[] {
  const frames: StackFrame[] = [];
  for (const text of lines) {
    const match = FRAME_PATTERN.exec(text);
    // What follows the frames, such as an appended cause, can hold another message.
    if (!match) break;
    const [, functionName = '', location = '', line, column] = match;
    frames.push({
      functionName: FUNCTION_NAME_PATTERN.test(functionName) ? functionName : null,
      fileName: SCRIPT_NAME_PATTERN.exec(location)?.[1] ?? null,
      line: line === undefined ? null : Number(line),
      column: column === undefined ? null : Number(column),
    });
  }
  return frames;
}

/** Returns the type and the stack frames of a thrown value, without its message or any path. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { errorType: 'NonError', frames: [] };
  return {
    errorType: KNOWN_ERROR_TYPES.has(error.name) ? error.name : 'Error',
    frames: parseFrames(getFrameLines(error)),
  };
}
