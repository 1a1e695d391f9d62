import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHost } from '../../hooks/useHostStore';
import { useHasWaitingRequest } from '../../hooks/useInboxStore';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { darkColors, spacing } from '../../theme/tokens';
import type { OpenSession } from '../../types/session.types';
import { getSessionTone } from '../sessions/sessionTone';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ToneIndicator } from '../ui/ToneIndicator';
import { Touchable } from '../ui/Touchable';

/** Leaves part of a third card in view, which shows that the row scrolls. */
const WINDOW_WIDTH_SHARE = 0.42;
const MAX_WIDTH = 164;
const LARGE_TEXT_WIDTH = 280;

interface OpenSessionCardProps {
  session: OpenSession;
}

export function OpenSessionCard({ session }: OpenSessionCardProps) {
  const { t } = useTranslation(['sessions', 'inbox']);
  const openSession = useOpenSession();
  const regularWidth = Math.min(MAX_WIDTH, useWindowDimensions().width * WINDOW_WIDTH_SHARE);
  const width = useIsLargeText() ? LARGE_TEXT_WIDTH : regularWidth;
  const hostName = useHost(session.hostId)?.name ?? '';
  const previewLines = useStore(useAppRuntime().terminalPreviewStore, (state) =>
    state.linesBySessionId.get(session.id),
  );
  const hasWaitingRequest = useHasWaitingRequest(session);
  const stateLabel = t(hasWaitingRequest ? 'inbox:needsYou' : `state.${session.state}`);
  const detail =
    session.state === 'live' && !hasWaitingRequest
      ? (session.multiplexerKind ?? t('plainShell'))
      : stateLabel;

  return (
    <Touchable
      aria-label={`${session.title}, ${stateLabel}`}
      accessibilityHint={hostName}
      onPress={() => openSession(session)}
    >
      <Card isPadded={false} style={{ width }}>
        <View style={styles.preview}>
          {!previewLines?.length && <Icon name="terminal" size={14} color="textTertiary" />}
          <View style={styles.previewLines}>
            {previewLines?.map((line, index) => (
              <AppText key={index} isMono allowFontScaling={false} style={styles.previewLine}>
                {line}
              </AppText>
            ))}
          </View>
        </View>
        <View style={styles.caption}>
          <View style={styles.titleLine}>
            <ToneIndicator tone={hasWaitingRequest ? 'warning' : getSessionTone(session)} />
            <AppText isMono variant="footnote" weight="bold" numberOfLines={1} style={styles.title}>
              {session.title}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {hostName} · {detail}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 70,
    paddingHorizontal: 10,
    paddingTop: 9,
    backgroundColor: darkColors.inputBackground,
  },
  previewLines: { overflow: 'hidden' },
  // Wider than the card, so that a line is clipped as in a terminal instead of wrapping.
  previewLine: {
    width: 600,
    height: 13,
    fontSize: 9,
    lineHeight: 13,
    overflow: 'hidden',
    color: darkColors.textSecondary,
  },
  caption: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 9 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
