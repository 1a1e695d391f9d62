import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { InboxButton } from '../inbox/InboxButton';
import { SearchButton } from '../search/SearchButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export function HostsHeader() {
  const { t } = useTranslation(['hosts', 'settings']);
  const navigation = useAppNavigation();

  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {t('title')}
      </AppText>
      <SearchButton />
      <InboxButton />
      <IconButton
        icon="settings"
        label={t('settings:title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1, paddingLeft: spacing.xs },
});
