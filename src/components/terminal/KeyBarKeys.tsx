import { memo, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useShortcuts } from '../../hooks/useShortcuts';
import type { ModifierName } from '../../services/terminal/modifiers';
import type { TerminalInput } from '../../types/shortcut.types';
import { KeyCap } from './KeyCap';
import { formatSequence, getSpokenLabel } from './keyLabels';

const ARROW_KEYS = [
  { key: 'ArrowLeft', direction: 'left' },
  { key: 'ArrowDown', direction: 'down' },
  { key: 'ArrowUp', direction: 'up' },
  { key: 'ArrowRight', direction: 'right' },
] as const;

interface KeyBarKeysProps {
  sessionId: string;
  prefixSequence: string | undefined;
}

/** The fixed keys, the multiplexer's prefix, then the user's shortcuts. */
export const KeyBarKeys = memo(function KeyBarKeys({ sessionId, prefixSequence }: KeyBarKeysProps) {
  const { t } = useTranslation('terminal');
  const { terminalInputService: inputService } = useAppRuntime();
  const modifiers = useSyncExternalStore(inputService.onChange, inputService.getModifiers);
  const shortcuts = useShortcuts();

  useEffect(() => inputService.clearModifiers, [inputService, sessionId]);

  function sendKeys(...inputs: TerminalInput[]): void {
    inputService.sendKeys(sessionId, inputs);
  }

  function renderModifier(name: ModifierName) {
    const keyName = t(`keyBar.${name}`);
    return (
      <KeyCap
        legend={name}
        label={modifiers[name] === 'locked' ? t('keyBar.locked', { keyName }) : keyName}
        modifierState={modifiers[name]}
        onPress={() => inputService.tapModifier(name)}
      />
    );
  }

  return (
    <>
      <KeyCap legend="esc" label={t('keyBar.escape')} onPress={() => sendKeys({ key: 'Escape' })} />
      {renderModifier('ctrl')}
      <KeyCap legend="tab" label={t('keyBar.tab')} onPress={() => sendKeys({ key: 'Tab' })} />
      {ARROW_KEYS.map(({ key, direction }) => (
        <KeyCap
          key={key}
          icon={`arrow-${direction}`}
          label={t(`keyBar.${direction}`)}
          canRepeat
          onPress={() => sendKeys({ key })}
        />
      ))}
      <KeyCap
        icon="corner-down-left"
        label={t('keyBar.enter')}
        onPress={() => sendKeys({ key: 'Enter' })}
      />
      {renderModifier('alt')}
      {prefixSequence !== undefined && (
        <KeyCap
          legend={formatSequence(prefixSequence)}
          label={t('keyBar.prefix')}
          onPress={() => sendKeys({ text: prefixSequence })}
        />
      )}
      {shortcuts.map((shortcut) => (
        <KeyCap
          key={shortcut.id}
          legend={shortcut.label}
          label={getSpokenLabel(shortcut)}
          onPress={() => sendKeys(...shortcut.steps)}
        />
      ))}
    </>
  );
});
