import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { formatDate, formatDateTime } from '@/lib/format';
import { useTheme } from '@/lib/theme';

import { Button } from './button';
import { PickerTrigger } from './picker';
import { Sheet } from './sheet';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'datetime';
  /** Milliseconds, shown in the device's time zone. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** The earliest time on offer. A browser also takes typed dates, so the schema must check it too. */
  min?: number;
  invalid?: boolean;
}

const startingPoint = ({ value, min }: DateInputProps) => ({
  value: new Date(Math.max(value ?? Date.now(), min ?? 0)),
  minimumDate: min === undefined ? undefined : new Date(min),
});

/** Android has one dialog for the day and another for the time. */
function askOnAndroid(props: DateInputProps): void {
  const finish = (_: unknown, chosen: Date) => props.onChange(chosen.getTime());
  const askTime = (_: unknown, day: Date) =>
    DateTimePickerAndroid.open({ mode: 'time', value: day, is24Hour: true, onValueChange: finish });
  DateTimePickerAndroid.open({
    ...startingPoint(props),
    mode: 'date',
    onValueChange: props.mode === 'date' ? finish : askTime,
  });
}

/** The iOS calendar reports only changes, so Done is what accepts the day that it opens on. */
function CalendarSheet({ onClose, ...props }: DateInputProps & { onClose: () => void }) {
  const { t, i18n } = useTranslation();
  const { scheme, colors } = useTheme();
  const [shown, setShown] = useState(() => startingPoint(props));
  const accept = () => {
    props.onChange(shown.value.getTime());
    onClose();
  };
  return (
    <Sheet
      title={props.label}
      onClose={onClose}
      footer={<Button grow label={t('common.done')} onPress={accept} />}
    >
      <DateTimePicker
        {...shown}
        mode={props.mode}
        display="inline"
        locale={i18n.language === 'de' ? 'de-DE' : 'en-GB'}
        themeVariant={scheme}
        accentColor={colors.brand}
        onValueChange={(_, value) => setShown({ ...shown, value })}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

/** The platform's own date control. Screens use `DateField`. */
export function DateInput(props: DateInputProps) {
  const [open, setOpen] = useState(false);
  const { label, mode, value } = props;
  const format = mode === 'date' ? formatDate : formatDateTime;
  const ask = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') askOnAndroid(props);
    else setOpen(true);
  };
  return (
    <>
      <PickerTrigger
        label={label}
        chosen={value === null ? '' : format(value)}
        icon={IconCalendar}
        open={open}
        onPress={ask}
      />
      {open && <CalendarSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
