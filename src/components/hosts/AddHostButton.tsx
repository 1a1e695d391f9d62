import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useColors } from '../../hooks/useColors';
import { useContentStyle } from '../../hooks/useContentStyle';
import { applyOpacity, radius, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const ADD_HOST_BUTTON_SIZE = 56;

export function AddHostButton() {
  const { t } = useTranslation('hosts');
  const navigation = useAppNavigation();
  const { primaryFill } = useColors();
  const { paddingHorizontal: right, paddingBottom: bottom } = useContentStyle();
  const boxShadow = `0 6px 22px ${applyOpacity(primaryFill, 0.4)}`;

  return (
    <Touchable
      aria-label={t('addHost')}
      onPress={() => navigation.navigate('HostEditor')}
      style={[styles.button, { right, bottom, boxShadow, backgroundColor: primaryFill }]}
    >
      <Icon name="plus" size={26} color="onPrimaryFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: ADD_HOST_BUTTON_SIZE,
    height: ADD_HOST_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    borderRadius: radius.pill,
  },
});
