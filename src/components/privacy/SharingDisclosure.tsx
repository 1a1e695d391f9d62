import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

export function SharingDisclosure() {
  const { t } = useTranslation('privacy');
  const navigation = useAppNavigation();
  const isSharing = useSettingsStore((settings) => settings.usageSharing);

  return (
    isSharing && (
      <Touchable onPress={() => navigation.navigate('General')} style={styles.link}>
        <AppText variant="caption" color="textTertiary" align="center">
          {t('sharingDisclosure')}{' '}
          <AppText variant="caption" color="primary" weight="semibold">
            {t('changeSharing')}
          </AppText>
        </AppText>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
