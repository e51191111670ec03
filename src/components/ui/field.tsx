import type { ReactNode } from 'react';

import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

import { Stack } from './stack';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  required?: boolean;
}

/** A label above a control, with its hint or its error beneath. */
export function Field({ label, hint, error, required, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text kind="label" ink={error ? 'danger' : 'text'}>
        {label}
        {required && (
          <Text kind="label" ink="danger" aria-hidden>
            {' *'}
          </Text>
        )}
      </Text>
      {children}
      {!!error && (
        <Text kind="small" ink="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text kind="caption" ink="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

/** A label above a value that cannot be edited here. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text kind="label" ink="muted">
        {label}
      </Text>
      <Stack style={styles.value}>
        {typeof children === 'string' ? (
          <Text kind="strong" selectable>
            {children}
          </Text>
        ) : (
          children
        )}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  value: {
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
