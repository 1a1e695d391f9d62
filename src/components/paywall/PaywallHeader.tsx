import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { spacing } from '../../theme/tokens';
import { BackButton } from '../ui/BackButton';
import { HeaderButton } from '../ui/HeaderButton';
import { showToast } from '../ui/showToast';

interface PaywallHeaderProps {
  canRestore: boolean;
}

export function PaywallHeader({ canRestore }: PaywallHeaderProps) {
  const { t } = useTranslation('pro');
  const { entitlementService } = useAppRuntime();
  const { top, left, right } = useSafeAreaInsets();
  const restore = useAction(async () => {
    const result = await entitlementService.restorePurchases();
    showToast({ kind: result === 'restored' ? 'success' : 'info', title: t(result) });
  });

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <BackButton kind="close" />
      {canRestore && (
        <HeaderButton
          isPrimary
          label={t('restore')}
          isDisabled={restore.isPending}
          onPress={restore.runAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: spacing.sm },
});
