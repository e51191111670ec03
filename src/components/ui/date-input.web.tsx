import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { radius, space, TOUCH, typeScale } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

import type { DateInputProps } from './date-input';

const controls = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', max: '9998-12-31' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", max: '9998-12-31T00:00' },
};

export function DateInput({ label, mode, value, onChange, min, invalid }: DateInputProps) {
  const { scheme, colors } = useTheme();
  const { pattern, ...control } = controls[mode];
  return (
    <input
      {...control}
      aria-label={label}
      aria-invalid={invalid}
      value={value === null ? '' : format(value, pattern)}
      min={min === undefined ? undefined : format(min, pattern)}
      onChange={({ target }) => onChange(parseISO(target.value).getTime() || null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TOUCH + 2,
        paddingInline: space.snug,
        border: `1px solid ${invalid ? colors.danger : colors.edge}`,
        borderRadius: radius.control,
        outlineColor: colors.brand,
        background: colors.input,
        color: colors.text,
        colorScheme: scheme,
        font: `${typeScale.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
      }}
    />
  );
}
