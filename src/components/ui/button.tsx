import { solid, type Ink } from '@/constants/palette';
import { elevation, radius, space } from '@/constants/tokens';
import { usePress } from '@/hooks/ui/use-press';
import { themedStyles } from '@/lib/theme';

import { CountBubble } from './badge';
import { Icon, type Glyph } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const inks = {
  primary: 'onSolid',
  secondary: 'text',
  quiet: 'brand',
  danger: 'danger',
  destructive: 'onSolid',
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** `danger` leads to a question; `destructive` answers it. */
  kind?: keyof typeof inks;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  busy?: boolean;
}

/** If `onPress` returns a promise, the button spins until it settles and shows its failure. */
export function Button({ label, icon, kind = 'primary', grow, busy, onPress, style, ...rest }: ButtonProps) {
  const styles = useStyles();
  const action = usePress(onPress);
  const waiting = busy || action.busy;
  return (
    <Touchable
      aria-label={label}
      aria-busy={waiting}
      {...rest}
      onPress={() => void (waiting || action.press())}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
    >
      {waiting ? <Spinner ink={inks[kind]} /> : icon && <Icon icon={icon} size={18} ink={inks[kind]} />}
      <Text kind="strong" ink={inks[kind]} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** Read out in place of the icon. */
  label: string;
  icon: Glyph;
  ink?: Ink;
  kind?: 'primary' | 'secondary';
  count?: number | string;
}

export function IconButton({
  label,
  icon,
  kind,
  ink = kind && inks[kind],
  count,
  onPress,
  style,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  const { press, busy } = usePress(onPress);
  return (
    <Touchable
      aria-label={label}
      {...rest}
      onPress={() => void press()}
      style={[styles.square, kind && styles[kind], style]}
    >
      {busy ? <Spinner ink={ink} /> : <Icon icon={icon} size={22} ink={ink} />}
      <CountBubble count={count} onIcon style={styles.count} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  square: { alignItems: 'center', borderRadius: radius.control },
  count: { position: 'absolute', top: 2, right: 0 },
  primary: { backgroundColor: solid.green, boxShadow: elevation.raised },
  destructive: { backgroundColor: solid.red },
  secondary: { backgroundColor: colors.input, borderWidth: 1, borderColor: colors.border },
  danger: { borderWidth: 1, borderColor: colors.danger },
  quiet: { paddingHorizontal: space.sm },
}));
