import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScanResult } from '../../../../domain/obd/scan';
import { getKigaliDate } from '../../../../domain/time/kigaliTime';
import { Banner } from '../../../components/feedback/Banner';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNewId } from '../../../hooks/useNewId';
import { useZodForm } from '../../../hooks/useZodForm';
import { RecordFormSheet } from '../../Common/RecordFormSheet';
import { createOdometerCheck, odometerField } from '../../Vehicles/createOdometerCheck';
import type { ScanTarget } from '../ScanTarget';
import { VinMismatchBanner } from './VinMismatchBanner';

interface SaveScanSheetProps {
  target: ScanTarget;
  result: ScanResult;
  /** Submitting also confirms that the codes are cleared after the save. */
  isClearing: boolean;
  onSave(scanId: string, odometerKm: number): Promise<void>;
  onClose(): void;
}

export function SaveScanSheet({ target, result, isClearing, onSave, onClose }: SaveScanSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const scanId = useNewId();
  const date = getKigaliDate(useCurrentTime());
  const checkOdometer = createOdometerCheck(t, target.readings, {
    source: 'scan',
    recordId: scanId,
    date,
  });
  const form = useZodForm(z.object({ odometerKm: odometerField }).superRefine(checkOdometer), {
    odometerKm: target.odometerKm === null ? '' : formatNumber(target.odometerKm),
  });

  return (
    <RecordFormSheet
      title={t(isClearing ? 'obd.clearTitle' : 'obd.save')}
      form={form}
      submitLabel={t(isClearing ? 'obd.saveAndClear' : 'common.save')}
      successMessage={t(isClearing ? 'obd.savedBeforeClearing' : 'obd.saved')}
      onSubmit={({ odometerKm }) => onSave(scanId, odometerKm)}
      onClose={onClose}
    >
      {isClearing && (
        <Banner tone="warning" icon="warning-outline" message={t('obd.clearMessage')} />
      )}
      <VinMismatchBanner result={result} expectedVin={target.vin} />
      <FormTextField
        form={form}
        name="odometerKm"
        kind="integer"
        unit={t('common.kilometres')}
        label={t('vehicles.odometer')}
        hint={t('obd.odometerHint')}
      />
    </RecordFormSheet>
  );
}
