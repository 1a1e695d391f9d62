import type { Host } from '../../types/host.types';
import { ListRow } from '../ui/ListRow';
import { formatHostAddress } from './hostAppearance';

interface HostRowProps {
  host: Host;
}

export function HostRow({ host }: HostRowProps) {
  return (
    <ListRow
      icon="server"
      tone="primary"
      title={host.name}
      subtitle={formatHostAddress(host)}
      subtitleProps={{ isMono: true, variant: 'caption' }}
    />
  );
}
