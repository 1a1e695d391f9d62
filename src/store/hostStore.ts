import { sortBy } from 'es-toolkit';
import type { Repository } from '../services/storage/repository';
import type { Host } from '../types/host.types';
import { createDerivedStore } from './createDerivedStore';

export interface HostState {
  /** Oldest first, so that a row does not move when its host connects. */
  hosts: readonly Host[];
  hostsById: ReadonlyMap<string, Host>;
}

export function createHostStore(hostRepository: Repository<Host>) {
  return createDerivedStore<HostState>([hostRepository], () => {
    const hosts = sortBy(hostRepository.getAll(), ['createdAt']);
    return { hosts, hostsById: new Map(hosts.map((host) => [host.id, host])) };
  });
}
