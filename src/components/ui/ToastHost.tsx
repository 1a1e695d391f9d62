import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import Toast from 'react-native-toast-message';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import { getErrorText } from '../../i18n/getErrorText';
import type { Tone } from '../../theme/tokens';
import { applyOpacity, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import type { ToastKind } from './showToast';
import { showToast } from './showToast';

const TOAST_CONFIG: Record<ToastKind, ToastConfig[string]> = {
  success: (params) => <ToastCard {...params} icon="check" tone="success" />,
  info: (params) => <ToastCard {...params} icon="info" tone="primary" />,
  error: (params) => <ToastCard {...params} icon="alert-triangle" tone="danger" />,
};

interface ToastCardProps extends ToastConfigParams<unknown> {
  icon: IconName;
  tone: Tone;
}

/** Draws toasts below the navigation bar, including one for each reported error. */
export function ToastHost() {
  const { errorReporter, i18n } = useAppRuntime();
  const insets = useSafeAreaInsets();

  useEffect(
    () =>
      errorReporter.onError((error) => {
        if (error.code !== 'cancelled') {
          showToast({ kind: 'error', ...getErrorText(i18n, error) });
        }
      }),
    [errorReporter, i18n],
  );

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + MIN_TOUCH_SIZE + spacing.lg} />;
}

function ToastCard({ icon, tone, text1, text2, isVisible }: ToastCardProps) {
  const colors = useColors();
  const boxShadow = `0 8px 24px ${applyOpacity(colors.scrim, 0.3)}`;

  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.card, { backgroundColor: colors.surfaceRaised, boxShadow }]}
    >
      <ListRow
        icon={icon}
        tone={tone}
        title={text1}
        titleProps={{ weight: 'semibold' }}
        subtitle={text2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '92%', maxWidth: 480, borderRadius: radius.card },
});
