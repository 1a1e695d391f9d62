import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HostFormValues } from '../services/hosts/hostForm';
import { createHostFormSchema, toHostFormValues } from '../services/hosts/hostForm';
import type { Host } from '../types/host.types';
import { createId } from '../utils/createId';
import { useAppRuntime } from './useAppRuntime';
import { useSshKeys } from './useCredentials';

export interface HostFormProps {
  form: UseFormReturn<HostFormValues>;
}

export function useHostForm(
  savedHost: Host | undefined,
  initialValues?: Partial<Host>,
): HostFormProps['form'] {
  const { t } = useTranslation('hosts');
  const { connectionService } = useAppRuntime();
  const keys = useSshKeys();
  const [defaultValues] = useState(() =>
    toHostFormValues(
      savedHost
        ? { ...savedHost, keyId: keys.find((key) => key.id === savedHost.keyId)?.id }
        : {
            ...initialValues,
            id: createId(),
            createdAt: new Date().toISOString(),
            keyId: keys[0]?.id,
          },
    ),
  );

  useEffect(
    () => () => connectionService.discardDraftPin(defaultValues.id),
    [defaultValues, connectionService],
  );

  return useForm({ defaultValues, resolver: zodResolver(createHostFormSchema(t)) });
}
