import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { ListRow } from '../ui/ListRow';

export function DictationRow() {
  const { t } = useTranslation('dictation');
  const navigation = useAppNavigation();
  const mode = useSettingsStore((settings) => settings.dictationMode);

  return (
    <ListRow
      icon="mic"
      tone="danger"
      title={t('title')}
      value={t(`mode.${mode}`)}
      hasChevron
      onPress={() => navigation.navigate('Dictation')}
    />
  );
}
