import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import type { PlatformComponents } from '../platform/platformComponents.types';

export const PlatformComponentsContext = createContext<PlatformComponents | undefined>(undefined);

export function usePlatformComponents(): PlatformComponents {
  const components = use(PlatformComponentsContext);
  invariant(components, 'usePlatformComponents was called outside PlatformComponentsContext');
  return components;
}
