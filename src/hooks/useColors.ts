import { createContext, use } from 'react';
import type { Colors } from '../theme/tokens';
import { darkColors } from '../theme/tokens';

export const ColorsContext = createContext(darkColors);

export function useColors(): Colors {
  return use(ColorsContext);
}
