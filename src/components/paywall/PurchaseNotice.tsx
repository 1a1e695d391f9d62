import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatShortDate } from '../../i18n/formatters';
import type { Entitlement, PurchaseResult } from '../../types/entitlement.types';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';

interface PurchaseNoticeProps {
  entitlement: Entitlement;
  result?: PurchaseResult;
  error: Error | null;
}

/** Says why the user has no Pro: the outcome of the last purchase, or else the expiry. */
export function PurchaseNotice({ entitlement, result, error }: PurchaseNoticeProps) {
  const { t, i18n } = useTranslation('pro');
  const now = useNow();

  if (error) {
    return <ErrorNotice error={error} />;
  }
  if (result === 'pending' || entitlement.isPending) {
    return <Notice icon="clock" title={t('pendingTitle')} message={t('pendingMessage')} />;
  }
  if (result === 'cancelled') {
    return <Notice icon="info" tone="textSecondary" message={t('cancelled')} />;
  }
  if (entitlement.expiresAt === undefined) {
    return null;
  }
  const title = t('expiredTitle', { date: formatShortDate(i18n, entitlement.expiresAt, now) });
  return <Notice icon="calendar" title={title} message={t('expiredMessage')} />;
}
