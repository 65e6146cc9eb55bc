import { useMemo, useState } from 'react';
import type { ScanResult } from '../../../../domain/obd/scan';
import { useAccount } from '../../../hooks/useAccount';
import { usePlatform } from '../../../hooks/useServices';
import { addManualCodes } from '../../../services/obd/scannedCodes';
import type { ScanTarget } from '../ScanTarget';

/** Combines the adapter's result with manually entered codes, and tracks whether that is saved. */
export function useScanDraft(target: ScanTarget, adapterResult: ScanResult | null) {
  const { outbox } = useAccount();
  const { getCurrentTime } = usePlatform();
  const [manualCodes, setManualCodes] = useState<string[]>([]);
  const [savedResult, setSavedResult] = useState<ScanResult | null>(null);
  const result = useMemo(
    () => addManualCodes(adapterResult, manualCodes),
    [adapterResult, manualCodes],
  );

  async function saveScan(scanId: string, odometerKm: number) {
    if (!result) {
      throw new Error(`No result to save for scanId ${scanId}`);
    }
    const { jobId, vehicleId } = target;
    const fields = { ...result, odometerKm };
    if (jobId) {
      await outbox.submitCommand('attachScan', { ...fields, scanId, jobId });
    } else {
      await outbox.saveRecord('vehicleScans', {
        ...fields,
        id: scanId,
        vehicleId,
        at: getCurrentTime(),
      });
    }
    setSavedResult(result);
  }

  return {
    result,
    isSaved: result !== null && result === savedResult,
    saveScan,
    addCode: (code: string) => setManualCodes(codes => [...codes, code]),
    removeCode: (code: string) => setManualCodes(codes => codes.filter(other => other !== code)),
    resetCodes: () => setManualCodes([]),
  };
}
