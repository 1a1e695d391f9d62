import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHost } from '../../hooks/useHostStore';
import { useListingRefresh } from '../../hooks/useListingRefresh';
import { useListedDirectory } from '../../hooks/useSessionListingStore';
import { isSessionStopped } from '../../services/sessions/isSessionStopped';
import { spacing } from '../../theme/tokens';
import { SessionStatusPill } from '../sessions/SessionStatusPill';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { MenuTile } from './MenuTile';
import type { MenuTileOptions } from './useMenuTiles';
import { useMenuTiles } from './useMenuTiles';

interface TerminalMenuProps extends SheetControlProps, MenuTileOptions {}

export function TerminalMenu({ isOpen, onClose, ...tileOptions }: TerminalMenuProps) {
  const { session } = tileOptions;
  const { t } = useTranslation('terminal');
  const { sessionService } = useAppRuntime();
  const hostName = useHost(session.hostId)?.name;
  const directory = useListedDirectory(session);
  const tiles = useMenuTiles(tileOptions);
  const disconnectAction = useAction(() => sessionService.disconnectSession(session.id));
  const isStopped = isSessionStopped(session);
  const isAttached = session.state === 'live' && session.multiplexerKind !== undefined;
  useListingRefresh(session.hostId, isOpen && isAttached);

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
        {tiles.map((tile) => (
          <MenuTile key={tile.label} {...tile} onPress={() => closeAndRun(tile.onPress)} />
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
});
