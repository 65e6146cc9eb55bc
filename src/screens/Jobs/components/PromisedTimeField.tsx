import { useTranslation } from 'react-i18next';
import { getKigaliDate, MS_PER_DAY, toKigaliMoment } from '../../../../domain/time/kigaliTime';
import { ChipRow } from '../../../components/controls/ChipRow';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FieldRow } from '../../../components/forms/FieldRow';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { DateField } from '../../Common/DateField';

const DEFAULT_PROMISED_HOUR = 17;
const DAY_OFFSETS = { today: 0, tomorrow: 1, other: 2 };
type PromisedDay = keyof typeof DAY_OFFSETS | 'none';

/** The end of the working day, or the next full hour when that has passed. */
function getDefaultPromisedTime(dayOffset: number, currentTime: number): number {
  return Math.max(
    toKigaliMoment(currentTime)
      .startOf('day')
      .add(dayOffset, 'days')
      .hour(DEFAULT_PROMISED_HOUR)
      .valueOf(),
    toKigaliMoment(currentTime).startOf('hour').add(1, 'hour').valueOf(),
  );
}

function getPromisedDay(promisedAt: number | null, currentTime: number): PromisedDay {
  if (promisedAt === null) {
    return 'none';
  }
  switch (getKigaliDate(promisedAt)) {
    case getKigaliDate(currentTime):
      return 'today';
    case getKigaliDate(currentTime + MS_PER_DAY):
      return 'tomorrow';
    default:
      return 'other';
  }
}

interface PromisedTimeFieldProps {
  value: number | null;
  onChange(value: number | null): void;
}

export function PromisedTimeField({ value, onChange }: PromisedTimeFieldProps) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const selectedDay = getPromisedDay(value, currentTime);

  function selectDay(day: PromisedDay) {
    if (day !== selectedDay) {
      onChange(day === 'none' ? null : getDefaultPromisedTime(DAY_OFFSETS[day], currentTime));
    }
  }

  return (
    <>
      <FieldFrame label={t('jobs.promisedDate')}>
        <ChipRow<PromisedDay>
          options={[
            { value: 'none', label: t('jobs.notPromised') },
            { value: 'today', label: t('common.today') },
            { value: 'tomorrow', label: t('common.tomorrow') },
            { value: 'other', label: t('jobs.otherDay') },
          ]}
          value={selectedDay}
          onChange={selectDay}
        />
      </FieldFrame>
      {value !== null && (
        <FieldRow>
          <DateField
            label={t('reports.date')}
            value={value}
            minimumValue={toKigaliMoment(currentTime).startOf('day').valueOf()}
            onChange={onChange}
          />
          <DateField mode="time" label={t('jobs.time')} value={value} onChange={onChange} />
        </FieldRow>
      )}
    </>
  );
}
