import { useTranslation } from 'react-i18next';
import { addToDate } from '../../../../domain/time/calendarDates';
import { ChipRow } from '../../../components/controls/ChipRow';

const PRESET_MONTH_COUNTS = [12, 6, 3];

interface ExpiryPresetChipsProps {
  /** The date from which the presets count. */
  startDate: string;
  value: string | null;
  onChange(date: string): void;
}

export function ExpiryPresetChips({ startDate, value, onChange }: ExpiryPresetChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow<string>
      options={PRESET_MONTH_COUNTS.map(monthCount => ({
        value: addToDate(startDate, monthCount, 'months'),
        label: t('documents.validityMonths', { monthCount }),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
