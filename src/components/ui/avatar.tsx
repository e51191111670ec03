import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

import { Text } from './text';

function initialsOf(name: string): string {
  const [first = '', ...others] = name.replace(/\s\(.*\)$/, '').match(/\p{L}[\p{L}\p{M}'-]*/gu) ?? [];
  return [first, others.at(-1) ?? ''].map((word) => [...word][0]?.toUpperCase() ?? '').join('');
}

/** A disc with initials. A child, such as a photo, covers them. */
export function Avatar({ name, size = 40, children }: { name: string; size?: number; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        kind="strong"
        ink="brand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size }}
      >
        {initialsOf(name)}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.brandWash,
  },
}));
