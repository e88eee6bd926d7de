/** Tells whether `error` or one of its causes is SQLITE_FULL. Drizzle wraps driver errors. */
export function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  if ('cause' in error && error.cause) return isDiskFullError(error.cause);
  return 'message' in error && String(error.message).includes('database or disk is full');
}
