import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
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
        <AppText weight="semibold">{t(`plans.${offer.plan}`)}</AppText>
        {offer.trialDayCount !== undefined && (
          <StatusPill icon="gift" tone="success" label={t('freeTrial')} />
        )}
        <AppText color={isSelected ? 'text' : 'textSecondary'} style={styles.price}>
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
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  price: { marginLeft: 'auto' },
});
