import { useTranslation } from 'react-i18next';
import { useSearchStore } from '../../hooks/useSearchStore';
import { useSessionListingStore } from '../../hooks/useSessionListingStore';
import { formatRelativeTime } from '../../i18n/formatters';
import type { Host } from '../../types/host.types';
import { SectionTitle } from '../ui/Section';

interface HostGroupTitleProps {
  host: Host;
  now: Date;
}

/** The host's name, and the age of its listing if that could not be refreshed. */
export function HostGroupTitle({ host: { id, name }, now }: HostGroupTitleProps) {
  const { t, i18n } = useTranslation('search');
  const failure = useSearchStore((state) => state.failuresByHostId.get(id));
  const listedAt = useSessionListingStore((state) => state.listingsByHostId.get(id)?.listedAt);
  const title =
    failure && listedAt
      ? t(`${failure}Host`, { name, time: formatRelativeTime(i18n, listedAt, now) })
      : name;

  return <SectionTitle title={title} />;
}
