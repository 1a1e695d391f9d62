import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { radius, spacing } from '../../theme/tokens';
import type { PlanOffer } from '../../types/entitlement.types';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { StatusPill } from '../ui/StatusPill';
import { Touchable } from '../ui/Touchable';

interface PlanOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ offer, isSelected, isDisabled, onSelect }: PlanOptionProps) {
  const { t } = useTranslation('pro');
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const borderColor = isSelected ? colors.primary : colors.border;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.option,
        isSelected && styles.selected,
        { backgroundColor: colors.surface, borderColor },
      ]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        color={isSelected ? 'primary' : 'textTertiary'}
        size={20}
      />
      <View style={styles.texts}>
        <View style={[styles.plan, isLargeText && styles.fullWidth]}>
          <AppText weight="semibold">{t(`plans.${offer.plan}`)}</AppText>
          {offer.trialDayCount !== undefined && (
            <StatusPill icon="gift" tone="success" label={t('freeTrial')} />
          )}
        </View>
        <AppText color={isSelected ? 'text' : 'textSecondary'}>
          {t(`prices.${offer.plan}`, { price: offer.displayPrice })}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  selected: { borderWidth: 2, paddingHorizontal: spacing.card - 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  fullWidth: { width: '100%' },
  plan: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
