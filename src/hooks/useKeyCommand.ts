import { useEffect, useEffectEvent } from 'react';
import type { KeyCommand } from '../platform/hardwareKeyboard.types';
import { useAppRuntime } from './useAppRuntime';

/** Takes a hardware keyboard's `command` from every view while the component is mounted. */
export function useKeyCommand(command: KeyCommand, listener: () => void): void {
  const { hardwareKeyboard } = useAppRuntime().adapters;
  const handleCommand = useEffectEvent(listener);
  useEffect(
    () => hardwareKeyboard.onKeyCommand(command, () => handleCommand()),
    [hardwareKeyboard, command],
  );
}
