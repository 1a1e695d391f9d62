import type { Protocol } from '../../types/host.types';
import { Badge } from '../ui/Badge';
import { PROTOCOL_TONES } from './hostAppearance';

interface ProtocolBadgeProps {
  protocol: Protocol;
}

export function ProtocolBadge({ protocol }: ProtocolBadgeProps) {
  return <Badge label={protocol.toUpperCase()} tone={PROTOCOL_TONES[protocol]} />;
}
