import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useInboxStore } from '../../hooks/useInboxStore';
import { IconButton } from '../ui/IconButton';

export function InboxButton() {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const count = useInboxStore(({ waitingItems }) => waitingItems.length);

  return (
    <IconButton
      icon="inbox"
      label={count === 0 ? t('title') : t('buttonLabel', { count })}
      badgeCount={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
