import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { isSettingsRecord } from '../../services/settings.service';
import { Notice } from '../ui/Notice';

/** Reports the stored records that could not be read, until the user dismisses it. */
export function QuarantineNotice() {
  const { t } = useTranslation('privacy');
  const { quarantineRepository } = useAppRuntime().database;
  const records = useSyncExternalStore(
    quarantineRepository.onChange,
    quarantineRepository.getAll,
  ).filter((record) => !record.isAcknowledged);
  const dismissal = useAction(() =>
    Promise.all(
      records.map(({ id }) => quarantineRepository.updateRecord(id, { isAcknowledged: true })),
    ),
  );

  return (
    records.length > 0 && (
      <Notice
        icon="alert-triangle"
        title={t('quarantine.title', { count: records.length })}
        message={t(
          records.some(isSettingsRecord) ? 'quarantine.settingsMessage' : 'quarantine.message',
        )}
        action={{ label: t('quarantine.dismiss'), onPress: dismissal.runAction }}
      />
    )
  );
}
