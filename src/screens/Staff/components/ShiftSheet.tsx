import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMinuteOfDay } from '../../../../domain/business/minuteOfDay';
import type { Shift } from '../../../../domain/staff/shift';
import type { StaffMember } from '../../../../domain/staff/staffMember';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { ChipRow } from '../../../components/controls/ChipRow';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { FieldRow } from '../../../components/forms/FieldRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNewId } from '../../../hooks/useNewId';
import { createId } from '../../../utils/createId';
import { capitalizeText } from '../../Business/capitalizeText';
import { TimeOfDayField } from '../../Business/components/TimeOfDayField';
import { formatShiftHours } from '../formatShiftHours';

interface ShiftHours {
  startMinute: number;
  endMinute: number;
}

const SUNDAY_INDEX = 6;
const DEFAULT_HOURS: ShiftHours = { startMinute: 8 * 60, endMinute: 17 * 60 };

function getShiftHours(shift?: Shift): ShiftHours {
  return shift
    ? { startMinute: getMinuteOfDay(shift.start), endMinute: getMinuteOfDay(shift.end) }
    : DEFAULT_HOURS;
}

interface ShiftSheetProps {
  member: StaffMember;
  date: string;
  /** The member's shifts in the displayed week. A new shift starts from the hours of the last. */
  weekShifts: Shift[];
  /** From Monday. */
  weekDates: string[];
  onClose(): void;
}

/** Adds, changes or removes a member's shifts on one date. */
export function ShiftSheet({ member, date, weekShifts, weekDates, onClose }: ShiftSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { outbox } = useAccount();
  const { runAction, errorMessage } = useAction();
  const newShiftId = useNewId();
  const dayShifts = weekShifts.filter(shift => shift.date === date && shift.id !== newShiftId);
  const [shiftId, setShiftId] = useState(dayShifts[0]?.id ?? newShiftId);
  const [editedHours, setEditedHours] = useState<ShiftHours | null>(null);
  const [isRepeated, setIsRepeated] = useState(false);
  const repeatDates = weekDates
    .slice(weekDates.indexOf(date) + 1, SUNDAY_INDEX)
    .filter(laterDate => !weekShifts.some(shift => shift.date === laterDate));
  const hours =
    editedHours ??
    getShiftHours(dayShifts.find(shift => shift.id === shiftId) ?? weekShifts.at(-1));
  const dateText = capitalizeText(formatters.formatPattern(date, 'dddd D MMMM'));

  function selectShift(selectedId: string) {
    setShiftId(selectedId);
    setEditedHours(null);
  }

  async function saveShifts() {
    const input = { staffId: member.id, ...hours };
    await outbox.submitCommand('saveShift', { ...input, shiftId, date });
    for (const repeatDate of isRepeated ? repeatDates : []) {
      await outbox.submitCommand('saveShift', { ...input, shiftId: createId(), date: repeatDate });
    }
    onClose();
  }

  async function removeShift() {
    await outbox.submitCommand('deleteShift', { shiftId });
    onClose();
  }

  const saveAction = { label: t('changes.saveShift'), onPress: () => runAction(saveShifts) };
  const removeAction = { label: t('common.remove'), onPress: () => runAction(removeShift) };

  return (
    <Sheet
      title={member.name}
      errorMessage={errorMessage}
      hasUnsavedChanges={editedHours !== null}
      footer={
        shiftId === newShiftId ? (
          <Button {...saveAction} />
        ) : (
          <ButtonPair secondary={removeAction} primary={saveAction} />
        )
      }
      onClose={onClose}
    >
      <AppText color="muted">{dateText}</AppText>
      {dayShifts.length > 0 && (
        <ChipRow
          options={[
            ...dayShifts.map(shift => ({
              value: shift.id,
              label: formatShiftHours(formatters, [shift]),
            })),
            { value: newShiftId, label: t('staff.anotherShift'), icon: 'add' },
          ]}
          value={shiftId}
          onChange={selectShift}
        />
      )}
      <FieldRow>
        <TimeOfDayField
          label={t('staff.start')}
          value={hours.startMinute}
          onChange={startMinute => setEditedHours({ ...hours, startMinute })}
        />
        <TimeOfDayField
          label={t('staff.end')}
          hint={hours.endMinute < hours.startMinute ? t('staff.endsNextDay') : undefined}
          value={hours.endMinute}
          onChange={endMinute => setEditedHours({ ...hours, endMinute })}
        />
      </FieldRow>
      {repeatDates.length > 0 && (
        <SwitchRow
          title={t('staff.repeatShift')}
          subtitle={repeatDates
            .map(repeatDate => formatters.formatPattern(repeatDate, 'ddd'))
            .join(', ')}
          isOn={isRepeated}
          onChange={setIsRepeated}
        />
      )}
    </Sheet>
  );
}
