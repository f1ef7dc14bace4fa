import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { DateInputProps } from '../config/parts';
import { fullDate } from '../utils/dateWording';
import { localDayOf } from '../utils/localDay';
import Button from './Button';
import PickerBox from './PickerBox';
import Sheet from './Sheet';
import Stack from './Stack';

const MODES = {
  date: {
    icon: 'calendar-outline',
    show: fullDate,
    read: (date: string) => parseISO(date),
    write: localDayOf,
  },
  time: {
    icon: 'time-outline',
    show: (time: string) => time,
    read: (time: string) => parseISO(`${localDayOf()}T${time}`),
    write: (moment: Date) => format(moment, 'HH:mm'),
  },
} as const;

/** The system's own picker: a dialog on Android, wheels in a sheet on iOS. */
export default function PhoneDateInput({ label, mode, value, minimum, onChange }: DateInputProps) {
  const { icon, show, read, write } = MODES[mode];
  const [turning, setTurning] = useState<Date | null>(null);
  const limits = { mode, minimumDate: minimum ? read(minimum) : undefined };

  function open() {
    Keyboard.dismiss();
    // The wheels cannot show a day before the minimum, and Done must keep what they show.
    const shown = minimum && value && value < minimum ? minimum : value;
    const start = shown ? read(shown) : new Date();
    if (Platform.OS !== 'android') return setTurning(start);
    DateTimePickerAndroid.open({
      ...limits,
      value: start,
      onValueChange: (_, chosen) => onChange(write(chosen)),
    });
  }

  function keep(chosen: Date) {
    onChange(write(chosen));
    setTurning(null);
  }

  return (
    <>
      <PickerBox
        label={label}
        value={value && show(value)}
        placeholder="Not set"
        icon={icon}
        onPress={open}
      />
      {turning && (
        <Sheet title={label} onClose={() => setTurning(null)}>
          <Stack align="center">
            <DateTimePicker
              {...limits}
              value={turning}
              display="spinner"
              themeVariant="dark"
              onValueChange={(_, turned) => setTurning(turned)}
            />
          </Stack>
          <Button label="Done" onPress={() => keep(turning)} />
        </Sheet>
      )}
    </>
  );
}
