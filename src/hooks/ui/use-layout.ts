import { useWindowDimensions } from 'react-native';

import { breakpoint, SHORT_WINDOW } from '@/constants/tokens';

/** How much room there is. Text of twice the size leaves half of it, as a browser's zoom does. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.max(fontScale, 1);
  return {
    scale,
    cramped: width < breakpoint.phone * scale,
    tablet: width >= breakpoint.tablet * scale,
    wide: width >= breakpoint.wide * scale,
    short: height < SHORT_WINDOW * scale,
  };
}
