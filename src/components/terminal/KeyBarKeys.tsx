import { compact } from 'es-toolkit';
import { memo, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useShortcuts } from '../../hooks/useShortcuts';
import type { ModifierName } from '../../services/terminal/modifiers';
import { spacing } from '../../theme/tokens';
import type { TerminalInput } from '../../types/shortcut.types';
import { getKeyWidth } from './getKeyWidth';
import type { KeyCapProps } from './KeyCap';
import { KeyCap } from './KeyCap';
import { formatSequence, getSpokenLabel } from './keyLabels';

const LEADING_PADDING = 6;
/** Fills the widest tablet. */
const INITIAL_KEY_COUNT = 32;
const ARROW_KEYS = [
  { key: 'ArrowLeft', direction: 'left' },
  { key: 'ArrowDown', direction: 'down' },
  { key: 'ArrowUp', direction: 'up' },
  { key: 'ArrowRight', direction: 'right' },
] as const;

interface KeyBarKeysProps {
  sessionId: string;
  prefixSequence: string | undefined;
  visibleWidth: number;
  isDisabled: boolean;
  onCompose: () => void;
}

/** The fixed keys, the multiplexer's prefix, then the user's shortcuts. */
export const KeyBarKeys = memo(function KeyBarKeys({
  sessionId,
  prefixSequence,
  visibleWidth,
  isDisabled,
  onCompose,
}: KeyBarKeysProps) {
  const { t } = useTranslation('terminal');
  const { terminalInputService: inputService } = useAppRuntime();
  const modifiers = useSyncExternalStore(inputService.onChange, inputService.getModifiers);
  const shortcuts = useShortcuts();

  useEffect(() => inputService.clearModifiers, [inputService, sessionId]);

  function buildKey(label: string, ...inputs: TerminalInput[]): KeyCapProps {
    return { label, isDisabled, onPress: () => inputService.sendKeys(sessionId, inputs) };
  }

  function buildModifierKey(name: ModifierName): KeyCapProps {
    const keyName = t(`keyBar.${name}`);
    return {
      legend: name,
      label: modifiers[name] === 'locked' ? t('keyBar.locked', { keyName }) : keyName,
      modifierState: modifiers[name],
      isDisabled,
      onPress: () => inputService.tapModifier(name),
    };
  }

  const keyWidth = getKeyWidth(visibleWidth - LEADING_PADDING);
  const keys = compact<KeyCapProps | false>([
    { legend: 'esc', ...buildKey(t('keyBar.escape'), { key: 'Escape' }) },
    buildModifierKey('ctrl'),
    { legend: 'tab', ...buildKey(t('keyBar.tab'), { key: 'Tab' }) },
    ...ARROW_KEYS.map(({ key, direction }): KeyCapProps => ({
      icon: `arrow-${direction}`,
      canRepeat: true,
      ...buildKey(t(`keyBar.${direction}`), { key }),
    })),
    { icon: 'corner-down-left', ...buildKey(t('keyBar.enter'), { key: 'Enter' }) },
    { icon: 'edit-3', label: t('composer.title'), onPress: onCompose },
    buildModifierKey('alt'),
    prefixSequence !== undefined && {
      legend: formatSequence(prefixSequence),
      ...buildKey(t('keyBar.prefix'), { text: prefixSequence }),
    },
    ...shortcuts.map((shortcut) => ({
      legend: shortcut.label,
      ...buildKey(getSpokenLabel(shortcut), ...shortcut.steps),
    })),
  ]);

  return (
    <FlatList
      horizontal
      data={keys}
      initialNumToRender={INITIAL_KEY_COUNT}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <KeyCap {...item} minWidth={keyWidth} />}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingLeft: LEADING_PADDING, paddingRight: spacing.xl },
});
