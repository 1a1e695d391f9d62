import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import {
  applyOpacity,
  MAX_CONTENT_WIDTH,
  MOTION_DURATION_MS,
  radius,
  spacing,
} from '../../theme/tokens';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export const IsInSheetContext = createContext(false);

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  /** Names the sheet for screen readers. */
  label: string;
  children: ReactNode;
}

/** A bottom sheet that fits its content, and scrolls when that is taller than the screen. */
export function Sheet(props: SheetProps) {
  // Each opening gets its own modal, so a dismissal that is still animating cannot close the next.
  const [openState, setOpenState] = useState({ count: 0, isOpen: false });
  if (props.isOpen !== openState.isOpen) {
    setOpenState({ count: openState.count + (props.isOpen ? 1 : 0), isOpen: props.isOpen });
  }
  return openState.count > 0 && <SheetModal key={openState.count} {...props} />;
}

function SheetModal({ isOpen, onClose, label, children }: SheetProps) {
  const { errorReporter } = useAppRuntime();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isDismissed, setIsDismissed] = useState(false);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      modalRef.current?.dismiss();
      return;
    }
    if (isDismissed) {
      requestClose();
      return;
    }
    // Unlike Keyboard.dismiss, this also hides the keyboard of the terminal's WebView.
    KeyboardController.dismiss().catch(errorReporter.reportError);
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isDismissed, errorReporter]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      onDismiss={() => setIsDismissed(true)}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessibilityLabel={t('close')}
      accessibilityHint=""
      style={[props.style, { backgroundColor: useColors().scrim }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { surface: backgroundColor, border: borderColor } = useColors();
  return <View style={[style, styles.background, { backgroundColor, borderColor }]} />;
}

function SheetHandle() {
  const backgroundColor = applyOpacity(useColors().textTertiary, 0.45);
  return <View style={[styles.handle, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.pill,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
