import type { TFunction } from 'i18next';
import type { ScanResult } from '../../../domain/obd/scan';
import type { Tone } from '../../constants/theme';

export function describeScan(
  t: TFunction,
  { codes, readout }: ScanResult,
): { title: string; tone: Tone } {
  return {
    title: codes.length > 0 ? t('obd.codeCount', { count: codes.length }) : t('obd.noCodes'),
    tone: codes.length > 0 || readout?.isLampOn ? 'warning' : 'success',
  };
}
