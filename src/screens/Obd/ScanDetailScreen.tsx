import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getFaultAlertId } from '../../../domain/health/findFaultAlerts';
import type { DiagnosticScan } from '../../../domain/obd/scan';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { useConfirmation } from '../../components/overlays/ConfirmProvider';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction, type RunAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalQuery } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { PendingSyncLabel } from '../Common/PendingSyncLabel';
import { RequestServiceButton } from './components/RequestServiceButton';
import { ScanReport } from './components/ScanReport';

function DeleteScanButton({ scan, runAction }: { scan: DiagnosticScan; runAction: RunAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();

  async function deleteScan() {
    const isConfirmed = await requestConfirmation({
      title: t('obd.deleteTitle'),
      message: t('obd.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) {
      return;
    }
    for (const { code } of scan.codes) {
      await outbox.removeRecord('healthAlerts', getFaultAlertId(scan.id, code));
    }
    await outbox.removeRecord('vehicleScans', scan.id);
    navigation.goBack();
  }

  return <Button variant="danger" label={t('obd.delete')} onPress={() => runAction(deleteScan)} />;
}

export function ScanDetailScreen({ route }: RouteProps<'ScanDetail'>) {
  const { scanId } = route.params;
  const { t } = useTranslation();
  const { formatFullDate, formatDistance } = useFormatters();
  const { runAction, errorMessage } = useAction();
  const query = useLocalQuery(
    ['scan', scanId],
    ['vehicleScans', 'garageScans'],
    async database =>
      (await database.findRecord('vehicleScans', scanId)) ??
      database.findRecord('garageScans', scanId),
  );

  return (
    <QueryScreen title={t('obd.title')} query={query}>
      {scan => (
        <Screen
          title={t('obd.title')}
          subtitle={joinDetails(formatFullDate(scan.at), formatDistance(scan.odometerKm))}
          errorMessage={errorMessage}
        >
          {'jobId' in scan && (
            <Banner
              tone="neutral"
              icon="construct-outline"
              message={t('obd.scannedBy', { name: scan.businessName })}
            />
          )}
          <PendingSyncLabel recordId={scan.id} />
          <ScanReport
            result={scan}
            renderCodeAction={({ code }) => (
              <RequestServiceButton vehicleId={scan.vehicleId} code={code} runAction={runAction} />
            )}
          />
          {'ownerId' in scan && <DeleteScanButton scan={scan} runAction={runAction} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
