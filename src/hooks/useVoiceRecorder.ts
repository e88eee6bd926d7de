import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/components/App/ServicesContext';
import { playDropHaptic, playLiftHaptic } from '@/components/ui';
import { findRecordingProblem, type RecorderNotice } from '@/domain/voiceConversation';
import type { PermissionStatus } from '@/services/permission';
import type { Recording } from '@/services/recorder';

import { useForegroundEffect } from './useForegroundEffect';

const MAX_LEVEL_COUNT = 40;

export interface VoiceRecorder {
  /** Null until it has been read. */
  permission: PermissionStatus | null;
  /** Null while the microphone is off. `levels` ends with the newest. */
  meter: { levels: number[]; durationMs: number } | null;
  notice: RecorderNotice | null;
  startRecording(): void;
  finishRecording(): void;
  cancelRecording(): void;
}

/** Passes each usable recording to `onRecording`, and deletes its file when that settles. */
export function useVoiceRecorder(onRecording: (audio: Blob) => Promise<void>): VoiceRecorder {
  const { recorder } = useServices();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [meter, setMeter] = useState<VoiceRecorder['meter']>(null);
  const [notice, setNotice] = useState<RecorderNotice | null>(null);
  // A release, the time limit and an interruption can coincide; only the first ends the recording.
  const isRecordingRef = useRef(false);

  useEffect(() => void recorder.getPermission().then(setPermission), [recorder]);
  useForegroundEffect(() => void recorder.getPermission().then(setPermission));

  /** Returns false when no recording was in progress. */
  const endRecording = useCallback((nextNotice: RecorderNotice | null): boolean => {
    if (!isRecordingRef.current) return false;
    isRecordingRef.current = false;
    setMeter(null);
    setNotice(nextNotice);
    return true;
  }, []);

  const cancelRecording = useCallback((): void => {
    if (endRecording(null)) recorder.discard().catch(() => setNotice('unavailable'));
  }, [endRecording, recorder]);

  useFocusEffect(useCallback(() => cancelRecording, [cancelRecording]));

  async function submitRecording(recording: Recording): Promise<void> {
    const problem = findRecordingProblem(recording);
    if (problem) return setNotice(problem);
    await onRecording(recording.formDataPart);
  }

  async function finishRecording(nextNotice: RecorderNotice | null): Promise<void> {
    if (!endRecording(nextNotice)) return;
    playDropHaptic();
    const recording = await recorder.stop().catch(() => null);
    if (!recording) return setNotice((current) => current ?? 'empty');
    await submitRecording(recording).finally(() => recording.deleteFile());
  }

  async function startRecording(): Promise<void> {
    if (isRecordingRef.current) return;
    // The system prompt takes the touch away, so the press that opens it records nothing.
    if (permission !== 'granted') return setPermission(await recorder.requestPermission());

    isRecordingRef.current = true;
    setNotice(null);
    setMeter({ levels: [], durationMs: 0 });
    // On iOS, haptics are muted while the microphone is on.
    playLiftHaptic();
    await recorder
      .start({
        onLevel: (level, durationMs) =>
          setMeter(
            (current) =>
              current && { levels: [...current.levels, level].slice(-MAX_LEVEL_COUNT), durationMs },
          ),
        onLimitReached: () => void finishRecording('limitReached'),
        onInterrupted: () => endRecording('interrupted'),
      })
      .catch(() => endRecording('unavailable'));
  }

  return {
    permission,
    meter,
    notice,
    startRecording: () => void startRecording(),
    finishRecording: () => void finishRecording(null),
    cancelRecording,
  };
}
