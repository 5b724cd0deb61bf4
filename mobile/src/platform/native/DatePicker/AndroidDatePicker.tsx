import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../services';
import { buildPickerOptions, getPickedDate } from './pickerDates';

/** Shows the system dialog, which takes its accent color from AppTheme in styles.xml. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const getOptions = useEffectEvent(() => buildPickerOptions(props.value, props));
  const reportResult = useEffectEvent((instant: Date | null) =>
    instant ? props.onSelect(getPickedDate(instant, props)) : props.onDismiss(),
  );

  useEffect(() => {
    let isOpen = true;
    const handleClose = (instant: Date | null): void => {
      if (isOpen) {
        isOpen = false;
        reportResult(instant);
      }
    };

    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (_event, instant) => handleClose(instant),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss('date');
      }
    };
  }, []);

  return null;
}
