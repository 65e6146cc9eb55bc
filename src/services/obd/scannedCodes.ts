import type { CodeStatus, ScannedCode, ScanResult } from '../../../domain/obd/scan';
import { findCodeMeaning } from './codes/findCodeMeaning';

export function createScannedCode(code: string, statuses: CodeStatus[]): ScannedCode {
  return { code, statuses, description: findCodeMeaning(code, 'en')?.description ?? '' };
}

/** Returns null when there is neither an adapter result nor a manually entered code. */
export function addManualCodes(
  result: ScanResult | null,
  manualCodes: string[],
): ScanResult | null {
  const { codes, readout } = result ?? { codes: [], readout: null };
  const newCodes = [...new Set(manualCodes)].filter(
    manualCode => !codes.some(({ code }) => code === manualCode),
  );
  if (newCodes.length === 0) {
    return result;
  }
  return {
    readout,
    codes: [...codes, ...newCodes.map(code => createScannedCode(code, ['manual']))],
  };
}
