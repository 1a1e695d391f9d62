import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CodeBox } from '../ui/CodeBox';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';
import { PairingHero } from './PairingHero';

interface ConfirmationCodeProps {
  code: string;
}

export function ConfirmationCode({ code }: ConfirmationCodeProps) {
  const { t } = useTranslation(['pairing', 'common']);
  const navigation = useAppNavigation();
  useAnnouncement(t('qr.confirmTitle'));

  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <PairingHero title={t('qr.confirmTitle')} message={t('qr.confirmMessage')} />
      <CodeBox style={styles.codeBox}>
        <AppText
          isMono
          variant="largeTitle"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.code}
        >
          {code}
        </AppText>
      </CodeBox>
      <View style={styles.progress}>
        <Spinner color="textSecondary" />
        <AppText variant="footnote" color="textSecondary" style={styles.progressText}>
          {t('qr.waiting')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeBox: { paddingVertical: spacing.xxl },
  code: { letterSpacing: 8 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  progressText: { flexShrink: 1 },
});
