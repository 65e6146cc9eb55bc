import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { useTheme } from '../../components/theme/ThemeContext';
import type { DatePickerProps } from '../views';

function getPickerProps({ mode, minimumValue, maximumValue }: DatePickerProps) {
  return {
    mode,
    timeZoneName: 'Africa/Kigali',
    minimumDate: minimumValue === undefined ? undefined : new Date(minimumValue),
    maximumDate: maximumValue === undefined ? undefined : new Date(maximumValue),
  };
}

/** Android's picker is a dialog with its own buttons. */
function AndroidDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  // The library reopens the dialog whenever a prop changes, so the element is created once.
  const [picker] = useState(() => (
    <DateTimePicker
      {...getPickerProps(props)}
      is24Hour
      value={new Date(props.value)}
      onValueChange={(_event, date) => props.onConfirm(date.getTime())}
      onDismiss={props.onCancel}
      onError={props.onCancel}
      positiveButton={{ label: t('common.done') }}
      negativeButton={{ label: t('common.close') }}
    />
  ));
  return picker;
}

function IosDatePicker(props: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(new Date(props.value));

  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={
        <Button label={t('common.done')} onPress={() => props.onConfirm(selectedDate.getTime())} />
      }
    >
      <DateTimePicker
        {...getPickerProps(props)}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
