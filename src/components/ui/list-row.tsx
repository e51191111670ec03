import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** The most lines of the subtitle; 0 for all. */
  lines?: number;
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  /** Washed in green: unread, or open in the other pane. */
  highlighted?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  lines = 2,
  leading,
  trailing,
  highlighted,
  children,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const { cramped } = useLayout();
  const look = [styles.row, cramped && styles.wrapping, highlighted && styles.highlighted, style];
  const content = (
    <>
      {leading}
      <Stack gap="xxs" grow style={cramped && styles.words}>
        <Text kind="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text kind="small" ink="muted" numberOfLines={lines}>
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing ?? (rest.onPress && <Icon icon={IconChevronRight} ink="muted" />)}
    </>
  );
  return rest.onPress ? (
    <Touchable {...rest} style={look}>
      {content}
    </Touchable>
  ) : (
    <View testID={rest.testID} style={look}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  // Beside large text, a badge goes beneath the words rather than squeeze them.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  words: { minWidth: '58%' },
  highlighted: { backgroundColor: colors.brandWash },
}));
