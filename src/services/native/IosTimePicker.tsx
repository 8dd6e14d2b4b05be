import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { LOCALES } from '../../domain/language';
import type { TimePickerProps } from '../Services';
import { convertDateToTime, convertTimeToDate, PICKER_TIME_ZONE } from './pickerTime';

export function IosTimePicker({ time, label, language, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="compact"
      locale={LOCALES[language]}
      timeZoneName={PICKER_TIME_ZONE}
      value={convertTimeToDate(time)}
      onValueChange={(_event, date) => onChange(convertDateToTime(date))}
    />
  );
}
