import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Dictation } from '../services/dictation/dictation.service';
import type { AppError } from '../utils/appError';
import { hasErrorCode, toAppError } from '../utils/appError';
import { useAppRuntime } from './useAppRuntime';
import { useHaptics } from './useHaptics';
import { useSheetSubject } from './useSheetSubject';

const LEVEL_COUNT = 28;
const SILENT_LEVELS = Array.from({ length: LEVEL_COUNT }, () => 0);

export type DictationControl = ReturnType<typeof useDictation>;

/** Runs one dictation at a time, and cancels it when the user leaves the screen. */
export function useDictation(onText: (text: string) => void) {
  const { dictationService } = useAppRuntime();
  const playHaptic = useHaptics();
  const dictationRef = useRef<Dictation>(undefined);
  const [status, setStatus] = useState<'idle' | 'listening' | 'transcribing'>('idle');
  const [levels, setLevels] = useState(SILENT_LEVELS);
  const failure = useSheetSubject<AppError>();

  useFocusEffect(useCallback(() => () => dictationRef.current?.cancelDictation(), []));

  function startDictation(): void {
    if (dictationRef.current) {
      return;
    }
    playHaptic('longPress');
    setStatus('listening');
    setLevels(SILENT_LEVELS);
    failure.onClose();
    dictationRef.current = dictationService.startDictation({
      onLevel: (level) => setLevels((previousLevels) => [...previousLevels.slice(1), level]),
      onStop: () => setStatus('transcribing'),
    });
    dictationRef.current.result
      .finally(() => {
        dictationRef.current = undefined;
        setStatus('idle');
      })
      .then(onText, (cause: unknown) => {
        if (!hasErrorCode(cause, 'cancelled')) {
          failure.onOpen(toAppError(cause));
        }
      });
  }

  return {
    status,
    /** The most recent loudness values, oldest first. */
    levels,
    error: failure.isOpen ? failure.subject : undefined,
    failure,
    startDictation,
    stopListening: () => dictationRef.current?.stopListening(),
    cancelDictation: () => dictationRef.current?.cancelDictation(),
  };
}
