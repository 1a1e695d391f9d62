import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AppRuntime } from '../createAppRuntime';
import { DEFAULT_FONT } from '../services/fonts/font.service';
import type { TerminalFont } from '../services/terminal/pageMessages';
import { terminalFontAssets } from '../theme/terminalFontAssets';
import type { Font } from '../types/font.types';
import { toAppError } from '../utils/appError';
import { encodeBase64 } from '../utils/encoding';
import { useAppRuntime } from './useAppRuntime';

async function readFont({ adapters, fontService }: AppRuntime, font: Font): Promise<TerminalFont> {
  if (font.source === 'imported') {
    const file = await fontService.getFontFile(font);
    return { regularBase64: encodeBase64(await file.readBytes(0, file.sizeBytes)) };
  }
  const { regular, bold } = terminalFontAssets[font.id];
  return {
    regularBase64: encodeBase64(await adapters.readAsset(regular)),
    boldBase64: encodeBase64(await adapters.readAsset(bold)),
  };
}

/** Returns the files of `font` for the terminal page, which has the default font built in. */
export function useTerminalFont(font: Font): TerminalFont | undefined {
  const runtime = useAppRuntime();
  const isInPage = font.id === DEFAULT_FONT.id;
  const { data, error } = useQuery({
    queryKey: ['terminalFont', font.id],
    queryFn: () => readFont(runtime, font),
    enabled: !isInPage,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

  useEffect(() => {
    if (error) {
      runtime.errorReporter.reportError(toAppError(error, 'terminalFontRejected'));
    }
  }, [error, runtime]);

  return isInPage ? undefined : data;
}
