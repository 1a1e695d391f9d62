import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../hooks/useErrorText';
import { findGuideForError } from '../../services/help/findGuideForError';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { GuideLink } from '../help/GuideLink';
import { AppText } from './AppText';
import { CopyableText } from './CopyableText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_LINE_COUNT = 10;

interface ErrorDetailsProps {
  error: unknown;
  isCentered?: boolean;
}

/** The copyable technical text of an error, behind a disclosure. */
export function ErrorDetails({ error, isCentered = false }: ErrorDetailsProps) {
  const { t } = useTranslation();
  const { details } = useErrorText(error);
  const helpTarget = findGuideForError(error);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <View style={[styles.links, isCentered && styles.centered]}>
        {helpTarget && <GuideLink target={helpTarget} />}
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.link}
        >
          <AppText variant="footnote" weight="medium" color="textSecondary">
            {t('details')}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={15} color="textSecondary" />
        </Touchable>
      </View>
      {isExpanded && (
        <View style={styles.details}>
          <CopyableText text={details} numberOfLines={MAX_LINE_COUNT} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  centered: { justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  details: { paddingBottom: spacing.md },
});
