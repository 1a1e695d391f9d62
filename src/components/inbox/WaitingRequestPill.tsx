import { useTranslation } from 'react-i18next';
import { StatusPill } from '../ui/StatusPill';

export function WaitingRequestPill() {
  const { t } = useTranslation('inbox');
  return <StatusPill label={t('needsYou')} tone="warning" />;
}
