import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHost } from '../../hooks/useHostStore';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { HostAppearanceFields } from './HostAppearanceFields';

interface HostAppearanceSheetProps extends SheetControlProps {
  hostId: string;
}

/** Saves each choice at once, so that the terminal behind the sheet shows it. */
export function HostAppearanceSheet({ isOpen, onClose, hostId }: HostAppearanceSheetProps) {
  const { t } = useTranslation(['themes', 'common']);
  const navigation = useAppNavigation();
  const host = useHost(hostId);
  const { runAction: updateHost } = useAction(useAppRuntime().hostRepository.updateRecord);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('host.title')}>
      <View style={styles.header}>
        <View style={styles.title}>
          <SheetTitle title={t('host.title')} subtitle={t('host.description')} />
        </View>
        <Button isCompact label={t('common:done')} onPress={onClose} />
      </View>
      {host && (
        <HostAppearanceFields
          appearance={host}
          onChange={(changes) => updateHost(hostId, changes)}
        />
      )}
      <Button
        variant="plain"
        label={t('host.manage')}
        onPress={() => {
          onClose();
          navigation.navigate('Themes');
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
