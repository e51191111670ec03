import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactNode } from 'react';

import type { Accent } from '@/constants/palette';
import { radius, space } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import { Icon, type Glyph } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

export const accentIcons = {
  brand: IconCircleCheck,
  info: IconInfoCircle,
  warning: IconAlertTriangle,
  danger: IconAlertCircle,
};

interface Props {
  message: string;
  accent?: Accent;
  icon?: Glyph;
  /** Buttons or details under the message. */
  children?: ReactNode;
}

/** A message that stays where it applies. */
export function Callout({ message, accent = 'info', icon = accentIcons[accent], children }: Props) {
  const { colors } = useTheme();
  return (
    <Row
      align="flex-start"
      role={accent === 'danger' ? 'alert' : undefined}
      style={{ padding: space.snug, borderRadius: radius.control, backgroundColor: colors[`${accent}Wash`] }}
    >
      <Icon icon={icon} ink={accent} />
      <Stack gap="sm" grow>
        <Text kind="small">{message}</Text>
        {children}
      </Stack>
    </Row>
  );
}
