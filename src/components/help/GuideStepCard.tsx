import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { getTintedFill, radius, spacing } from '../../theme/tokens';
import type { GuideStep } from '../../types/help.types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CopyableText } from '../ui/CopyableText';

interface GuideStepCardProps {
  step: GuideStep;
  number: number;
}

export function GuideStepCard({ step, number }: GuideStepCardProps) {
  const { t } = useTranslation('help');
  const backgroundColor = getTintedFill(useColors().primary);

  return (
    <Card>
      <View style={styles.heading}>
        <View
          accessible
          role="img"
          aria-label={t('stepNumber', { number })}
          style={[styles.number, { backgroundColor }]}
        >
          <AppText variant="footnote" weight="bold" color="primary" allowFontScaling={false}>
            {number}
          </AppText>
        </View>
        <AppText role="heading" weight="semibold" style={styles.title}>
          {t(`steps.${step.id}.title`)}
        </AppText>
      </View>
      <AppText color="textSecondary">{t(`steps.${step.id}.text`)}</AppText>
      {step.commands?.map(({ platform, text }) => (
        <View key={text} style={styles.command}>
          {platform !== undefined && (
            <AppText variant="caption" color="textTertiary">
              {platform}
            </AppText>
          )}
          <CopyableText text={text} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  title: { flex: 1 },
  command: { gap: spacing.xs },
});
