import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCopyText } from '../../hooks/useCopyText';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';

interface PublicKeyActionsProps {
  publicKeyLine: string;
}

export function PublicKeyActions({ publicKeyLine }: PublicKeyActionsProps) {
  const { t } = useTranslation(['keys', 'common']);
  const { externalApps } = useAppRuntime().adapters;
  const copyText = useCopyText();
  const shareAction = useAction(() => externalApps.shareText(publicKeyLine));

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="copy"
        label={t('copyPublicKey')}
        onPress={() => copyText(publicKeyLine)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon="share"
        label={t('common:share')}
        onPress={shareAction.runAction}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
