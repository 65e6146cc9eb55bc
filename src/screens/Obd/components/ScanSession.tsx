import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScannedCode } from '../../../../domain/obd/scan';
import { Button } from '../../../components/controls/Button';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { Screen } from '../../../components/screen/Screen';
import { useAction } from '../../../hooks/useAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useObdScanner } from '../hooks/useObdScanner';
import { useScanDraft } from '../hooks/useScanDraft';
import type { ScanTarget } from '../ScanTarget';
import { ManualCodeSheet } from './ManualCodeSheet';
import { RequestServiceButton } from './RequestServiceButton';
import { SaveScanSheet } from './SaveScanSheet';
import { ScannerStatus } from './ScannerStatus';
import { ScanReport } from './ScanReport';
import { VinMismatchBanner } from './VinMismatchBanner';

export function ScanSession({ target }: { target: ScanTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const { scanner, state } = useObdScanner();
  const draft = useScanDraft(target, state.phase === 'completed' ? state.result : null);
  const { result, isSaved } = draft;
  const [openSheet, setOpenSheet] = useState<'manual' | 'save' | 'clear' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  useUnsavedChangesGuard(result !== null && !isSaved);

  const isBusy = state.phase === 'selecting' || state.phase === 'running';
  const canClearCodes =
    target.canClearCodes &&
    state.phase === 'completed' &&
    state.isConnected &&
    state.result.codes.length > 0;

  function startClearing() {
    draft.resetCodes();
    scanner.clearCodes();
  }

  async function confirmClearing() {
    if (!isSaved) {
      setOpenSheet('clear');
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('obd.clearTitle'),
      message: t('obd.clearMessage'),
      confirmLabel: t('obd.clear'),
    });
    if (isConfirmed) {
      startClearing();
    }
  }

  async function saveAndClear(scanId: string, odometerKm: number) {
    await draft.saveScan(scanId, odometerKm);
    startClearing();
  }

  function openManualEntry() {
    if (isBusy) {
      scanner.stopScan();
    }
    setOpenSheet('manual');
  }

  function renderCodeAction({ code, statuses }: ScannedCode) {
    if (isSaved) {
      return (
        <RequestServiceButton vehicleId={target.vehicleId} code={code} runAction={runAction} />
      );
    }
    return (
      statuses.includes('manual') && (
        <Button
          variant="link"
          label={t('obd.removeCode', { code })}
          onPress={() => draft.removeCode(code)}
        />
      )
    );
  }

  // Distinct keys keep one button's double-tap lock from passing to the next.
  function renderFooter() {
    if (isBusy) {
      return (
        <Button
          key="cancel"
          variant="secondary"
          label={t('obd.cancel')}
          onPress={() => scanner.stopScan()}
        />
      );
    }
    if (!result) {
      return (
        <Button
          key="start"
          icon="bluetooth"
          label={t(state.phase === 'failed' ? 'common.retry' : 'obd.start')}
          onPress={() => {
            scanner.startScan();
          }}
        />
      );
    }
    const primary = isSaved
      ? { label: t('common.done'), onPress: navigation.goBack }
      : { label: t(target.jobId ? 'obd.attach' : 'obd.save'), onPress: () => setOpenSheet('save') };
    return canClearCodes ? (
      <ButtonPair
        secondary={{ label: t('obd.clear'), onPress: confirmClearing }}
        primary={primary}
      />
    ) : (
      <Button key="save" {...primary} />
    );
  }

  const manualEntryButton = (
    <Button variant="link" label={t('obd.enterCode')} onPress={openManualEntry} />
  );

  return (
    <Screen
      title={t('obd.title')}
      subtitle={target.label}
      errorMessage={errorMessage}
      footer={renderFooter()}
    >
      <ScannerStatus scanner={scanner} state={state} hasResult={result !== null} />
      {result && !isBusy ? (
        <>
          <VinMismatchBanner result={result} expectedVin={target.vin} />
          <ScanReport result={result} renderCodeAction={renderCodeAction}>
            {manualEntryButton}
          </ScanReport>
        </>
      ) : (
        manualEntryButton
      )}
      {openSheet === 'manual' && <ManualCodeSheet onAdd={draft.addCode} onClose={closeSheet} />}
      {result && (openSheet === 'save' || openSheet === 'clear') && (
        <SaveScanSheet
          target={target}
          result={result}
          isClearing={openSheet === 'clear'}
          onSave={openSheet === 'clear' ? saveAndClear : draft.saveScan}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
