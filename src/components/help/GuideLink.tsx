import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { HelpTarget } from '../../services/help/findGuideForError';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface GuideLinkProps {
  target: HelpTarget;
}

export function GuideLink({ target }: GuideLinkProps) {
  const { t } = useTranslation('help');
  const navigation = useAppNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  function openGuide(): void {
    dismissSheets();
    if (target === 'firstHost') {
      navigation.navigate('Help');
    } else {
      navigation.navigate('Guide', { guideId: target });
    }
  }

  return (
    <Touchable role="link" onPress={openGuide} style={styles.link}>
      <Icon name="book-open" size={15} color="primary" />
      <AppText variant="footnote" weight="semibold" color="primary">
        {t('readGuide')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
