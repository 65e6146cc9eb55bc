import { useTranslation } from 'react-i18next';
import { isVinMismatch } from '../../../../domain/obd/isVinMismatch';
import type { ScanResult } from '../../../../domain/obd/scan';
import { Banner } from '../../../components/feedback/Banner';

interface VinMismatchBannerProps {
  result: ScanResult;
  expectedVin: string | null;
}

export function VinMismatchBanner({ result, expectedVin }: VinMismatchBannerProps) {
  const { t } = useTranslation();
  const scannedVin = result.readout?.vin ?? null;
  if (!isVinMismatch(scannedVin, expectedVin)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="barcode-outline"
      title={t('obd.vinMismatchTitle')}
      message={t('obd.vinMismatchMessage', { scannedVin, expectedVin })}
    />
  );
}
