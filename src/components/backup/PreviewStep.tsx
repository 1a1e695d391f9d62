import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useContentStyle } from '../../hooks/useContentStyle';
import type { RestorePlan } from '../../services/backup/planRestore';
import { HostRow } from '../hosts/HostRow';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ListGroupItem } from '../ui/ListGroup';
import { ScreenFooter } from '../ui/Screen';
import { RestoreSummary } from './RestoreSummary';

interface PreviewStepProps {
  plan: RestorePlan;
  onRestored: (plan: RestorePlan) => void;
}

export function PreviewStep({ plan, onRestored }: PreviewStepProps) {
  const { t } = useTranslation('backup');
  const { backupService } = useAppRuntime();
  const contentStyle = useContentStyle();
  const [options, setOptions] = useState({ shouldRestoreSettings: true });
  const restore = useMutation({
    mutationFn: () => backupService.restoreBackup(plan.contents, options),
    onSuccess: onRestored,
  });
  const addedHosts = plan.hosts.filter(({ status }) => status === 'added');

  return (
    <>
      <FlashList
        data={addedHosts}
        keyExtractor={({ host }) => host.id}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <RestoreSummary plan={plan} options={options} onOptionsChange={setOptions} />
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === addedHosts.length - 1}>
            <HostRow host={item.host} />
          </ListGroupItem>
        )}
      />
      <ScreenFooter>
        {restore.error && <ErrorNotice error={restore.error} />}
        <Button
          label={t('restore.action')}
          isLoading={restore.isPending}
          onPress={restore.mutate}
        />
      </ScreenFooter>
    </>
  );
}
