import { useQuery } from '@tanstack/react-query';
import { isLoaded, loadAsync } from 'expo-font';
import { terminalFontAssets } from '../theme/terminalFontAssets';
import { fontFamilies } from '../theme/tokens';
import type { Font } from '../types/font.types';
import { useAppRuntime } from './useAppRuntime';

/** Registers `font` for native text. Until then, `fontFamily` is the app's monospaced font. */
export function useFontFamily(font: Font): { fontFamily: string; isError: boolean } {
  const { fontService } = useAppRuntime();
  const family = `Terminal-${font.id}`;
  const { data: fontFamily = fontFamilies.mono.regular, isError } = useQuery({
    queryKey: ['fontFamily', font.id],
    queryFn: async () => {
      const source =
        font.source === 'builtin'
          ? terminalFontAssets[font.id].regular
          : (await fontService.getFontFile(font)).uri;
      await loadAsync(family, source);
      return family;
    },
    initialData: () => (isLoaded(family) ? family : undefined),
    staleTime: Infinity,
  });
  return { fontFamily, isError };
}
