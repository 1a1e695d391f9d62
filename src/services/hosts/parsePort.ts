import type { Host } from '../../types/host.types';
import { portSchema } from '../../types/host.types';

export function parsePort(text: string): number | undefined {
  return /^\d+$/.test(text) ? portSchema.safeParse(Number(text)).data : undefined;
}

export function parsePortRange(text: string): Host['moshPortRange'] {
  const ports = text.split(/[-–:]/).map((part) => parsePort(part.trim()));
  const [firstPort, lastPort] = [ports[0], ports.at(-1)];
  const isValid = ports.length <= 2 && firstPort && lastPort && firstPort <= lastPort;
  return isValid ? { firstPort, lastPort } : undefined;
}
