import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatShortDate } from '../../i18n/formatters';
import type { HostMatch } from '../../services/backup/mergeHosts';
import { isConflict } from '../../services/backup/mergeHosts';
import type { RestoreOptions, RestorePlan } from '../../services/backup/planRestore';
import { spacing } from '../../theme/tokens';
import { Hero } from '../ui/Hero';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section, SectionTitle } from '../ui/Section';
import { StatusPill } from '../ui/StatusPill';
import { SwitchRow } from '../ui/SwitchRow';

interface RestoreSummaryProps {
  plan: RestorePlan;
  options: RestoreOptions;
  onOptionsChange: (options: RestoreOptions) => void;
}

export function RestoreSummary({ plan, options, onOptionsChange }: RestoreSummaryProps) {
  const { t, i18n } = useTranslation('backup');
  const date = formatShortDate(i18n, plan.contents.exportedAt, useNow());
  const conflicts = plan.hosts.flatMap(({ host, status }) =>
    isConflict(status) ? [{ host, status }] : [],
  );
  const countHosts = (status: HostMatch['status']) =>
    plan.hosts.filter((match) => match.status === status).length;
  const hostCounts = { addedCount: countHosts('added'), savedCount: countHosts('alreadySaved') };
  const rows = [
    { name: 'hosts', icon: 'server', tone: 'primary', ...hostCounts },
    { name: 'keys', icon: 'key', tone: 'success', ...plan.keys },
    { name: 'themes', icon: 'droplet', tone: 'violet', ...plan.themes },
    { name: 'shortcuts', icon: 'command', tone: 'cyan', ...plan.shortcuts },
  ] as const;

  return (
    <View style={styles.summary}>
      <Hero title={t('restore.previewTitle', { date })} message={t('restore.previewMessage')} />
      <Section
        footer={t(
          plan.contents.hasCredentials ? 'restore.withCredentials' : 'restore.withoutCredentials',
        )}
      >
        <ListGroup>
          {rows
            .filter(({ addedCount, savedCount }) => addedCount + savedCount > 0)
            .map(({ name, icon, tone, addedCount, savedCount }) => (
              <ListRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`restore.${name}`)}
                subtitle={savedCount > 0 && t('restore.alreadySaved', { count: savedCount })}
                status={
                  addedCount > 0 && (
                    <StatusPill
                      tone="primary"
                      icon="plus"
                      label={t('restore.added', { count: addedCount })}
                    />
                  )
                }
              />
            ))}
          <SwitchRow
            icon="sliders"
            title={t('restore.settings')}
            subtitle={t('restore.settingsHint')}
            isOn={options.shouldRestoreSettings}
            onChange={(shouldRestoreSettings) => onOptionsChange({ shouldRestoreSettings })}
          />
        </ListGroup>
      </Section>
      {conflicts.length > 0 && (
        <Section title={t('restore.conflictsTitle')}>
          <ListGroup>
            {conflicts.map(({ host, status }) => (
              <ListRow
                key={host.id}
                icon="alert-triangle"
                tone="warning"
                title={host.name}
                subtitle={t(`restore.conflicts.${status}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {hostCounts.addedCount > 0 && <SectionTitle title={t('restore.newHostsTitle')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
