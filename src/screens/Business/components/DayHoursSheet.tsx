import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpeningHours } from '../../../../domain/business/business';
import { Button } from '../../../components/controls/Button';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { FieldRow } from '../../../components/forms/FieldRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { TimeOfDayField } from './TimeOfDayField';

export type DayHours = OpeningHours[number];

const END_OF_DAY_MINUTE = 24 * 60;
export const DEFAULT_DAY_HOURS = { opensAtMinute: 8 * 60, closesAtMinute: 18 * 60 };

interface DayHoursSheetProps {
  dayName: string;
  initialHours: DayHours;
  onSave(hours: DayHours, isForAllOpenDays: boolean): void;
  onClose(): void;
}

export function DayHoursSheet({ dayName, initialHours, onSave, onClose }: DayHoursSheetProps) {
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
