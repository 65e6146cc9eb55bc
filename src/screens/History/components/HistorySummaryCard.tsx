import { useTranslation } from 'react-i18next';
import type { VehicleHistory } from '../../../../domain/history/buildVehicleHistory';
import { Stat } from '../../../components/content/Stat';
import { Button } from '../../../components/controls/Button';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { sharePdf } from '../../../services/export/shareExport';
import type { VehicleTabProps } from '../../Vehicles/VehicleDetailScreen';
import { buildHistoryReport } from '../buildHistoryReport';

export function HistorySummaryCard({
  overview,
  history,
}: VehicleTabProps & { history: VehicleHistory }) {
  const { t } = useTranslation();
  const account = useAccount();
  const formatters = useFormatters();
  const { runAction, errorMessage } = useAction();

  const shareReport = () =>
    runAction(() =>
      sharePdf(
        account,
        `${t('history.reportTitle')} ${overview.vehicle.plate}`,
        buildHistoryReport(t, formatters, overview, history),
      ),
    );

  return (
    <Card>
      <Row justify="space-between" gap="xs" canWrap>
        <Stat
          size="title"
          label={t('history.totalCost')}
          value={formatters.formatMoney(history.totalCost)}
        />
        <Button
          variant="link"
          icon="share-outline"
          label={t('history.share')}
          onPress={shareReport}
        />
      </Row>
      <ErrorBanner message={errorMessage} />
    </Card>
  );
}
