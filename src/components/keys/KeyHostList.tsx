import type { Host } from '../../types/host.types';
import { formatHostAddress } from '../hosts/hostAppearance';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface KeyHostListProps {
  hosts: readonly Host[];
}

export function KeyHostList({ hosts }: KeyHostListProps) {
  return (
    <ListGroup>
      {hosts.map((host) => (
        <ListRow
          key={host.id}
          icon="server"
          tone="primary"
          title={host.name}
          subtitle={formatHostAddress(host)}
          subtitleProps={{ isMono: true, variant: 'caption', numberOfLines: 1 }}
        />
      ))}
    </ListGroup>
  );
}
