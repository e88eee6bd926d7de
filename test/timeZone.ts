import { runInThisContext } from 'node:vm';

// Jest hands each test file a copy of `process`. Only the real one changes the local time zone.
const processEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the process time zone until the current test ends. */
export function setTimeZone(timeZone: string): void {
  processEnvironment.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
