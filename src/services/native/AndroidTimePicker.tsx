import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';

import { LOCALES } from '../../domain/language';
import type { TimePickerProps } from '../Services';
import { convertDateToTime, convertTimeToDate, PICKER_TIME_ZONE } from './pickerTime';

/** Android has no inline picker, so this button shows the time and opens the system dialog. */
export function AndroidTimePicker({
  time,
  label,
  language,
  onChange,
}: TimePickerProps): ReactElement {
  const value = convertTimeToDate(time);
  const formattedTime = new Intl.DateTimeFormat(LOCALES[language], {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: PICKER_TIME_ZONE,
  }).format(value);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      timeZoneName: PICKER_TIME_ZONE,
      value,
      onValueChange: (_event, date) => onChange(convertDateToTime(date)),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={formattedTime}
      className="min-h-12 justify-center rounded-control bg-muted-background px-4 active:opacity-70"
      onPress={openDialog}
    >
      <Text className="font-semibold text-label text-foreground">{formattedTime}</Text>
    </Pressable>
  );
}
