import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Chat } from '../../hooks/useChat';
import { useColors } from '../../hooks/useColors';
import { useHost } from '../../hooks/useHostStore';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import type { SessionTarget } from '../../types/session.types';
import { AppText } from '../ui/AppText';
import { BackButton } from '../ui/BackButton';
import { IconButton } from '../ui/IconButton';
import { StatusPill } from '../ui/StatusPill';
import { AgentTabs } from './AgentTabs';
import { STATE_TONES } from './stateTones';

const TEXT_LIMITS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

interface ChatHeaderProps {
  chat: Chat;
  session: SessionTarget;
  onOpenTerminal: () => void;
}

export function ChatHeader({ chat, session, onOpenTerminal }: ChatHeaderProps) {
  const { t } = useTranslation(['chat', 'inbox']);
  const { border: borderColor } = useColors();
  const host = useHost(session.hostId);
  const { state, agentName } = chat;
  // The selected pane is polled more often than the list, so its state is the newer one.
  const selectedPane = chat.pane && { ...chat.pane, state };
  const tabPanes = compact(
    chat.panes.map((pane) => (pane === chat.pane ? selectedPane : pane.agent && pane)),
  );
  useAnnouncement(state && t(`state.${state}`));

  return (
    <SafeAreaView edges={['left', 'right']} style={[styles.header, { borderColor }]}>
      <View style={styles.bar}>
        <BackButton />
        <View style={styles.titles}>
          <AppText role="heading" weight="semibold" {...TEXT_LIMITS}>
            {agentName ?? t('title')}
          </AppText>
          <AppText variant="caption" color="textTertiary" {...TEXT_LIMITS}>
            {compact([host?.name, session.multiplexerName]).join(' · ')}
          </AppText>
        </View>
        <View style={styles.status}>
          {state && <StatusPill tone={STATE_TONES[state]} label={t(`state.${state}`)} />}
        </View>
        <IconButton
          icon="terminal"
          label={t('inbox:actions.openTerminal')}
          onPress={onOpenTerminal}
        />
      </View>
      {tabPanes.some((pane) => pane !== selectedPane) && (
        <AgentTabs panes={tabPanes} selectedPane={selectedPane} onSelect={chat.selectPane} />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs, borderBottomWidth: 1 },
  bar: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  titles: { flex: 1 },
  status: { maxWidth: '40%', marginLeft: spacing.sm },
});
