import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { TimePickerProps } from '@/types/services';

import { formatPickerDate, PICKER_TIME_ZONE, toPickerDate } from './pickerValue';
import { TimeButton } from './TimeButton';

export function AndroidTimePicker({ label, time, onChange }: TimePickerProps) {
  function openPicker() {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(time),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => onChange(formatPickerDate(date)),
    });
  }

  return <TimeButton label={label} time={time} onPress={openPicker} />;
}
