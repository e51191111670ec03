import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/constants/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

/** Children from top to bottom. */
export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: Props) {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
