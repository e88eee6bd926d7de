import { type RouteProp, useRoute } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import type { TextInputInstance } from 'react-native';

import type { TabParamList } from '@/navigation/routes';

/** An input cannot take focus while the closing screen still covers it. */
const FOCUS_DELAY_MS = 350;

/** Returns the prompt input's ref, and focuses it for each new `focusRequestId` route parameter. */
export function usePromptFocus(): RefObject<TextInputInstance | null> {
  const inputRef = useRef<TextInputInstance>(null);
  const focusRequestId = useRoute<RouteProp<TabParamList, 'Assistant'>>().params?.focusRequestId;

  useEffect(() => {
    if (focusRequestId === undefined) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusRequestId]);

  return inputRef;
}
