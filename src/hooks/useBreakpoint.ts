import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../theme/tokens';

export function useBreakpoint(): 'compact' | 'medium' | 'expanded' {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.expanded) {
    return 'expanded';
  }
  return width >= breakpoints.medium ? 'medium' : 'compact';
}
