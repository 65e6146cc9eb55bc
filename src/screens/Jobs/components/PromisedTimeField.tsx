import { useTranslation } from 'react-i18next';
import { toKigaliMoment } from '../../../../domain/time/kigaliTime';
import { Button } from '../../../components/controls/Button';
import { FieldRow } from '../../../components/forms/FieldRow';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { usePlatform } from '../../../hooks/useServices';
import { DateField } from '../../Common/DateField';

const DEFAULT_PROMISED_HOUR = 17;

/** The end of the working day, or the next full hour when that has passed. */
function getDefaultPromisedTime(day: number, currentTime: number): number {
  return Math.max(
    toKigaliMoment(day).startOf('day').hour(DEFAULT_PROMISED_HOUR).valueOf(),
    toKigaliMoment(currentTime).startOf('hour').add(1, 'hour').valueOf(),
  );
}

interface PromisedTimeFieldProps {
  value: number | null;
  onChange(value: number | null): void;
}

export function PromisedTimeField({ value, onChange }: PromisedTimeFieldProps) {
  const { t } = useTranslation();
  const { getCurrentTime } = usePlatform();

  return (
    <Column>
      <FieldRow>
        <DateField
          label={t('jobs.promisedDate')}
          placeholder={t('common.optional')}
          value={value}
          minimumValue={toKigaliMoment(getCurrentTime()).startOf('day').valueOf()}
          onChange={day =>
            onChange(value === null ? getDefaultPromisedTime(day, getCurrentTime()) : day)
          }
        />
        {value !== null && (
          <DateField mode="time" label={t('jobs.time')} value={value} onChange={onChange} />
        )}
      </FieldRow>
      {value !== null && (
        <Row justify="flex-end">
          <Button
            variant="link"
            label={t('jobs.clearPromisedTime')}
            onPress={() => onChange(null)}
          />
        </Row>
      )}
    </Column>
  );
}
