import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/ui/AppLogo';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Hero } from '../../components/ui/Hero';
import { ListGroupItem } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/Section';
import type { SheetControlProps } from '../../components/ui/Sheet';
import { Sheet } from '../../components/ui/Sheet';
import { SheetTitle } from '../../components/ui/SheetTitle';
import { packageLicenses } from '../../generated/licenses';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { spacing } from '../../theme/tokens';
import type { PackageLicense } from '../../types/help.types';

/** Licence files are wrapped at 80 columns, which is wider than a phone. */
const LINE_BREAK_IN_PARAGRAPH = /(\S) *\r?\n *(?=\S)/g;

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
              value={item.license}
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

function LicenseSheet({
  isOpen,
  onClose,
  name,
  version,
  license,
  text,
}: SheetControlProps & PackageLicense) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={name}>
      <SheetTitle isMono title={name} subtitle={`${version} · ${license}`} />
      <AppText variant="footnote" color="textSecondary" selectable>
        {text.replace(LINE_BREAK_IN_PARAGRAPH, '$1 ')}
      </AppText>
      <Button variant="secondary" label={t('done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
