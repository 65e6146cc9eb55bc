import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../../../domain/staff/staffMember';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { PeriodStepper } from '../../Reports/components/PeriodStepper';
import { useSelectedWeek } from '../hooks/useSelectedWeek';
import { useShifts } from '../hooks/useShifts';
import { ShiftGrid } from './ShiftGrid';
import { ShiftSheet } from './ShiftSheet';

export function ScheduleSection({
  businessId,
  members,
}: {
  businessId: string;
  members: StaffMember[];
}) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const showToast = useToast();
  const { runAction, clearError, errorMessage } = useAction();
  const { today, dateInWeek, dates, weekOffset, setWeekOffset } = useSelectedWeek();
  const { data: shifts = [] } = useShifts(businessId, dates);
  const [selectedCell, setSelectedCell] = useState<{ member: StaffMember; date: string } | null>(
    null,
  );

  function selectWeek(offset: number) {
    clearError();
    setWeekOffset(offset);
  }

  const copyLastWeek = () =>
    runAction(async () => {
      await outbox.submitCommand('copyLastWeekShifts', { businessId, date: dateInWeek });
      showToast(t('staff.shiftsCopied'));
    });

  return (
    <>
      <PeriodStepper periodUnit="week" offset={weekOffset} onChange={selectWeek} />
      <ShiftGrid
        members={members}
        dates={dates}
        today={today}
        shifts={shifts}
        onSelect={(member, date) => setSelectedCell({ member, date })}
      />
      {shifts.length === 0 && (
        <AppText variant="caption" color="muted" align="center">
          {t('staff.gridHint')}
        </AppText>
      )}
      <ErrorBanner message={errorMessage} />
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('changes.copyLastWeekShifts')}
        onPress={copyLastWeek}
      />
      {selectedCell && (
        <ShiftSheet
          {...selectedCell}
          weekDates={dates}
          weekShifts={shifts.filter(shift => shift.staffId === selectedCell.member.id)}
          onClose={() => setSelectedCell(null)}
        />
      )}
    </>
  );
}
