import { useStore } from 'zustand';
import type { SshKey } from '../services/keys/key.service';
import { useAppRuntime } from './useAppRuntime';

export function useSshKeys(): readonly SshKey[] {
  return useStore(useAppRuntime().credentialListStore, ({ keys }) => keys);
}

export function useSshKey(keyId: string): SshKey | undefined {
  return useSshKeys().find(({ id }) => id === keyId);
}

export function useHasSavedPassword(hostId: string): boolean {
  return useStore(useAppRuntime().credentialListStore, ({ credentials }) =>
    credentials.some(
      (credential) => credential.hostId === hostId && credential.kind === 'password',
    ),
  );
}
