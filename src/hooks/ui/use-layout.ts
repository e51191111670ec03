import { useWindowDimensions } from 'react-native';

import { breakpoint } from '@/constants/tokens';

export function useLayout() {
  const { width } = useWindowDimensions();
  return { tablet: width >= breakpoint.tablet, wide: width >= breakpoint.wide };
}
