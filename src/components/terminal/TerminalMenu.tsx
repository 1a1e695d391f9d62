import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import { useHost } from '../../hooks/useHostStore';
import { useListedDirectory } from '../../hooks/useSessionListingStore';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { isSessionStopped } from '../../services/sessions/isSessionStopped';
import { radius, spacing } from '../../theme/tokens';
import { SessionStatusPill } from '../sessions/SessionStatusPill';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { Touchable } from '../ui/Touchable';
import type { MenuTileOptions } from './useMenuTiles';
import { useMenuTiles } from './useMenuTiles';

interface TerminalMenuProps extends SheetControlProps, MenuTileOptions {}

export function TerminalMenu({ isOpen, onClose, ...tileOptions }: TerminalMenuProps) {
  const { session } = tileOptions;
  const { t } = useTranslation('terminal');
  const colors = useColors();
  const { sessionService } = useAppRuntime();
  const hostName = useHost(session.hostId)?.name;
  const directory = useListedDirectory(session);
  const tiles = useMenuTiles(tileOptions);
  const disconnectAction = useAction(() => sessionService.disconnectSession(session.id));
  const isStopped = isSessionStopped(session);
  const flexBasis = useIsLargeText() ? '45%' : '30%';

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('menu.label')}>
      <SheetTitle
        isMono
        title={session.title}
        subtitle={compact([hostName, directory]).join(' · ')}
        trailing={<SessionStatusPill session={session} />}
      />
      <View style={styles.grid}>
        {tiles.map(({ label, icon, badge, onPress }) => (
          <Touchable
            key={label}
            onPress={() => closeAndRun(onPress)}
            style={[styles.tile, { flexBasis, backgroundColor: colors.surfaceRaised }]}
          >
            <Icon name={icon} size={22} color="primary" />
            <AppText variant="footnote" weight="medium" align="center">
              {label}
            </AppText>
            {badge !== undefined && (
              <View style={styles.badge}>
                <Badge label={badge} tone="violet" />
              </View>
            )}
          </Touchable>
        ))}
      </View>
      <Button
        variant="danger"
        label={t(isStopped ? 'closeTab' : 'menu.disconnect')}
        onPress={() => closeAndRun(disconnectAction.runAction)}
      />
      {!isStopped && (
        <AppText variant="caption" color="textTertiary" align="center">
          {t(session.multiplexerKind ? 'menu.keepsRunning' : 'menu.endsShell', {
            name: session.title,
            hostName,
          })}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: 74,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    padding: spacing.sm,
    borderRadius: radius.button,
  },
  badge: { position: 'absolute', top: 4, right: 4 },
});
