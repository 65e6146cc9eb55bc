import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpeningHours } from '../../../../domain/business/business';
import { getReportPeriod } from '../../../../domain/reports/reportPeriod';
import { MS_PER_DAY } from '../../../../domain/time/kigaliTime';
import { Button } from '../../../components/controls/Button';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { FieldRow } from '../../../components/forms/FieldRow';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { capitalizeText } from '../capitalizeText';
import { formatDayHours } from '../formatDayHours';
import { TimeOfDayField } from './TimeOfDayField';

type DayHours = OpeningHours[number];

const END_OF_DAY_MINUTE = 24 * 60;
const DEFAULT_DAY_HOURS = { opensAtMinute: 8 * 60, closesAtMinute: 18 * 60 };
const DEFAULT_OPENING_HOURS: OpeningHours = [...Array<DayHours>(6).fill(DEFAULT_DAY_HOURS), null];

interface DayHoursSheetProps {
  dayName: string;
  initialHours: DayHours;
  onSave(hours: DayHours, isForAllOpenDays: boolean): void;
  onClose(): void;
}

function DayHoursSheet({ dayName, initialHours, onSave, onClose }: DayHoursSheetProps) {
  const { t } = useTranslation();
  const [hours, setHours] = useState(initialHours);
  const [isForAllOpenDays, setIsForAllOpenDays] = useState(false);
  const isInvalid = hours !== null && hours.closesAtMinute <= hours.opensAtMinute;

  return (
    <Sheet
      title={dayName}
      hasUnsavedChanges={hours !== initialHours}
      errorMessage={isInvalid ? t('business.closesBeforeOpening') : null}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={isInvalid}
          onPress={() => onSave(hours, hours !== null && isForAllOpenDays)}
        />
      }
      onClose={onClose}
    >
      <SwitchRow
        title={t('business.openThisDay')}
        isOn={hours !== null}
        onChange={isOn => setHours(isOn ? DEFAULT_DAY_HOURS : null)}
      />
      {hours && (
        <>
          <FieldRow>
            <TimeOfDayField
              label={t('business.opensAt')}
              value={hours.opensAtMinute}
              onChange={opensAtMinute => setHours({ ...hours, opensAtMinute })}
            />
            <TimeOfDayField
              label={t('business.closesAt')}
              value={hours.closesAtMinute}
              onChange={minute =>
                setHours({ ...hours, closesAtMinute: minute === 0 ? END_OF_DAY_MINUTE : minute })
              }
            />
          </FieldRow>
          <SwitchRow
            title={t('business.applyToOpenDays')}
            isOn={isForAllOpenDays}
            onChange={setIsForAllOpenDays}
          />
        </>
      )}
    </Sheet>
  );
}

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
