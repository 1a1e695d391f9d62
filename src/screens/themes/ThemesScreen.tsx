import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FontGallery } from '../../components/fonts/FontGallery';
import { ThemeGallery } from '../../components/themes/ThemeGallery';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useContentStyle } from '../../hooks/useContentStyle';
import type { ScreenProps } from '../../types/navigation.types';

const TABS = ['themes', 'fonts'] as const;

export function ThemesScreen({ navigation }: ScreenProps<'Themes'>) {
  const { t } = useTranslation('themes');
  const { paddingHorizontal } = useContentStyle();
  const [tab, setTab] = useState<(typeof TABS)[number]>('themes');

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(tab),
      headerRight: () =>
        tab === 'themes' && (
          <IconButton
            icon="plus"
            label={t('editor.newTitle')}
            onPress={() => navigation.navigate('ThemeEditor')}
          />
        ),
    });
  }, [navigation, t, tab]);

  return (
    <View style={styles.screen}>
      <View style={[styles.tabs, { paddingHorizontal }]}>
        <SegmentedControl
          label={t('title')}
          options={TABS.map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'themes' ? <ThemeGallery /> : <FontGallery />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  tabs: { paddingBottom: 6 },
});
