import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpeningHours } from '../../../../domain/business/business';
import { getReportPeriod } from '../../../../domain/reports/reportPeriod';
import { MS_PER_DAY } from '../../../../domain/time/kigaliTime';
import { Button } from '../../../components/controls/Button';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { capitalizeText } from '../capitalizeText';
import { formatDayHours } from '../formatDayHours';
import { DayHoursSheet, DEFAULT_DAY_HOURS, type DayHours } from './DayHoursSheet';

const DEFAULT_OPENING_HOURS: OpeningHours = [...Array<DayHours>(6).fill(DEFAULT_DAY_HOURS), null];

interface OpeningHoursFieldProps {
  value: OpeningHours | null;
  onChange(value: OpeningHours): void;
}

export function OpeningHoursField({ value, onChange }: OpeningHoursFieldProps) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const weekStart = getReportPeriod('week', useCurrentTime()).start;
  const getDayName = (dayIndex: number) =>
    capitalizeText(formatPattern(weekStart + dayIndex * MS_PER_DAY, 'dddd'));
  const formatHours = (hours: DayHours) => (hours ? formatDayHours(hours) : t('business.closed'));

  if (!value) {
    return (
      <Button
        variant="secondary"
        icon="time-outline"
        label={t('business.addOpeningHours')}
        onPress={() => onChange(DEFAULT_OPENING_HOURS)}
      />
    );
  }

  const saveHours = (savedHours: DayHours, isForAllOpenDays: boolean) => {
    onChange(
      value.map((hours, index) =>
        index === editedIndex || (hours && isForAllOpenDays) ? savedHours : hours,
      ),
    );
    setEditedIndex(null);
  };

  return (
    <>
      <ListCard>
        {value.map((hours, index) => (
          <ListRow
            key={index}
            title={getDayName(index)}
            value={formatHours(hours)}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </ListCard>
      {editedIndex !== null && (
        <DayHoursSheet
          dayName={getDayName(editedIndex)}
          initialHours={value[editedIndex] ?? null}
          onSave={saveHours}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
