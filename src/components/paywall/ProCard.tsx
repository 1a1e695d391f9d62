import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/tokens';
import { AppLogo } from '../ui/AppLogo';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function ProCard() {
  const { t } = useTranslation('pro');
  const navigation = useAppNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('Paywall')}>
      <Card style={styles.card}>
        <View aria-hidden>
          <AppLogo size={44} />
        </View>
        <View style={styles.texts}>
          <AppText variant="headline">{t('title')}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('summary')}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textTertiary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xs / 2 },
});
