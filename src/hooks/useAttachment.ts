import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { LocalFile } from '../platform/files.types';
import type { PlatformAdapters } from '../platform/platformAdapters.types';
import { uploadAttachment } from '../services/files/uploadAttachment';
import { quoteShellWord } from '../services/remoteCommand/commandLine';
import { AppError } from '../utils/appError';
import { rejectOnAbort } from '../utils/rejectOnAbort';
import { useAppRuntime } from './useAppRuntime';

export type AttachmentSource = 'clipboard' | 'photos' | 'files';
export type Attachment = ReturnType<typeof useAttachment>;

async function pickFromSource(
  { filePicker, imagePicker }: PlatformAdapters,
  source: AttachmentSource,
) {
  if (source !== 'clipboard') {
    return source === 'photos' ? imagePicker.pickPhoto() : filePicker.pickFile();
  }
  const image = await imagePicker.readClipboardImage();
  if (!image) {
    throw new AppError('clipboardHasNoImage', 'readClipboardImage returned no image');
  }
  return image;
}

/** Picks, previews and uploads one file. Pass the result to an AttachmentSheet. */
export function useAttachment(hostId: string, onInsertPath: (quotedPath: string) => void) {
  const { adapters, connectionService } = useAppRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const [sentBytes, setSentBytes] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const pickMutation = useMutation({
    mutationFn: (source: AttachmentSource) => pickFromSource(adapters, source),
    onSettled(file, error) {
      if (file ?? error) {
        setIsOpen(true);
      }
    },
  });

  const uploadMutation = useMutation({
    async mutationFn(file: LocalFile) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const host = connectionService.getRemoteHost(hostId);
      setSentBytes(0);
      const uploadPromise = uploadAttachment(host, file, { onProgress: setSentBytes, signal });
      onInsertPath(quoteShellWord(await rejectOnAbort(uploadPromise, signal)));
      setIsOpen(false);
    },
  });

  function cancelUpload(): void {
    controllerRef.current?.abort();
    uploadMutation.reset();
  }

  return {
    hostId,
    isOpen,
    file: pickMutation.data,
    error: pickMutation.error ?? uploadMutation.error,
    isUploading: uploadMutation.isPending,
    sentBytes,
    startUpload: uploadMutation.mutate,
    cancelUpload,
    showSources: () => {
      cancelUpload();
      pickMutation.reset();
      setIsOpen(true);
    },
    pickFile: (source: AttachmentSource) => {
      cancelUpload();
      pickMutation.mutate(source);
    },
    onClose: () => {
      cancelUpload();
      setIsOpen(false);
    },
  };
}
