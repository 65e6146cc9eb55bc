import { getMinuteOfDay } from '../../../../domain/business/minuteOfDay';
import { toKigaliMoment } from '../../../../domain/time/kigaliTime';
import type { FieldFrameProps } from '../../../components/forms/FieldFrame';
import { usePlatform } from '../../../hooks/useServices';
import { DateField } from '../../Common/DateField';

interface TimeOfDayFieldProps extends FieldFrameProps {
  /** Minutes after midnight in Kigali. */
  value: number;
  onChange(value: number): void;
}

export function TimeOfDayField({ value, onChange, ...frameProps }: TimeOfDayFieldProps) {
  const { getCurrentTime } = usePlatform();
  const timestamp = toKigaliMoment(getCurrentTime()).startOf('day').add(value, 'minutes').valueOf();

  return (
    <DateField
      {...frameProps}
      mode="time"
      value={timestamp}
      onChange={time => onChange(getMinuteOfDay(time))}
    />
  );
}
