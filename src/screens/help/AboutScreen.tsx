import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LicenseSheet } from '../../components/help/LicenseSheet';
import { AppLogo } from '../../components/ui/AppLogo';
import { AppText } from '../../components/ui/AppText';
import { Hero } from '../../components/ui/Hero';
import { ListGroupItem } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/Section';
import { packageLicenses } from '../../generated/licenses';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { spacing } from '../../theme/tokens';
import type { PackageLicense } from '../../types/help.types';

export function AboutScreen() {
  const { t } = useTranslation('help', { keyPrefix: 'about' });
  const { appVersion } = useAppRuntime().adapters.device;
  const contentStyle = useContentStyle();
  const sheet = useSheetSubject<PackageLicense>();

  return (
    <>
      <FlashList
        data={packageLicenses}
        keyExtractor={({ name }) => name}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <>
            <View style={styles.heading}>
              <AppLogo size={72} />
              <Hero title="Holdfast" message={t('version', { version: appVersion })} />
              <AppText variant="caption" color="textTertiary" align="center">
                {t('translationNote')}
              </AppText>
            </View>
            <SectionTitle title={t('licenses')} />
          </>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === packageLicenses.length - 1}>
            <ListRow
              title={item.name}
              titleProps={{ isMono: true, variant: 'footnote' }}
              subtitle={item.license}
              hasChevron
              onPress={() => sheet.onOpen(item)}
            />
          </ListGroupItem>
        )}
      />
      {sheet.subject && <LicenseSheet {...sheet} {...sheet.subject} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
