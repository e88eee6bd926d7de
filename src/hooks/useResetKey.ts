import { useAppSelector } from './useStore';

/** Returns a `key` that changes on Delete all data, for a component that holds typed text. */
export function useResetKey(): number {
  return useAppSelector((state) => state.assistant.resetCount);
}
