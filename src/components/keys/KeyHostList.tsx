import type { Host } from '../../types/host.types';
import { HostRow } from '../hosts/HostRow';
import { ListGroup } from '../ui/ListGroup';

interface KeyHostListProps {
  hosts: readonly Host[];
}

export function KeyHostList({ hosts }: KeyHostListProps) {
  return (
    <ListGroup>
      {hosts.map((host) => (
        <HostRow key={host.id} host={host} />
      ))}
    </ListGroup>
  );
}
