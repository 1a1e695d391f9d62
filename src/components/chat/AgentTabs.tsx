import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { AGENT_NAMES } from '../../protocols/envelope/payloads';
import type { ChatPane } from '../../services/chat/chatPanes';
import { getBaseName } from '../../services/files/remotePath';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ToneIndicator } from '../ui/ToneIndicator';
import { Touchable } from '../ui/Touchable';
import { STATE_TONES } from './stateTones';

interface AgentTabsProps {
  panes: ChatPane[];
  selectedPane: ChatPane | undefined;
  onSelect: (paneKey: string) => void;
}

/** Panes that run the same agent are distinguished by their directory. */
function getTabName(pane: ChatPane, panes: ChatPane[]): string {
  const { agent, directory, multiplexerName } = pane;
  if (!agent) {
    return multiplexerName;
  }
  const isAmbiguous = panes.some((otherPane) => otherPane !== pane && otherPane.agent === agent);
  return compact([
    AGENT_NAMES[agent],
    isAmbiguous && getBaseName(directory ?? multiplexerName),
  ]).join(' · ');
}

export function AgentTabs({ panes, selectedPane, onSelect }: AgentTabsProps) {
  const { t } = useTranslation('chat');
  const { surfaceRaised: backgroundColor } = useColors();

  function renderTab(pane: ChatPane) {
    const isSelected = pane === selectedPane;
    const name = getTabName(pane, panes);
    return (
      <Touchable
        key={pane.key}
        role="tab"
        aria-selected={isSelected}
        aria-label={pane.state && t('tabLabel', { name, state: t(`state.${pane.state}`) })}
        onPress={() => onSelect(pane.key)}
        style={styles.touchTarget}
      >
        <View style={[styles.tab, isSelected && { backgroundColor }]}>
          {pane.state && <ToneIndicator tone={STATE_TONES[pane.state]} />}
          <AppText
            variant="footnote"
            weight="medium"
            color={isSelected ? 'text' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {panes.map(renderTab)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2, paddingHorizontal: 10 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  name: { maxWidth: 200 },
});
