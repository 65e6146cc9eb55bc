import { useTranslation } from 'react-i18next';
import type { Language } from '../../../../domain/account/profile';
import { Button } from '../../../components/controls/Button';
import type { RunAction } from '../../../hooks/useAction';
import { useVehicleOverview } from '../../../hooks/useVehicleOverview';
import { useAlertServiceRequest } from '../../Health/hooks/useAlertServiceRequest';
import { describeTroubleCode } from '../describeTroubleCode';

interface RequestServiceButtonProps {
  vehicleId: string;
  code: string;
  runAction: RunAction;
}

/** Renders only for the vehicle's owner, while the code has an open alert without a job. */
export function RequestServiceButton({ vehicleId, code, runAction }: RequestServiceButtonProps) {
  const { t, i18n } = useTranslation();
  const startServiceRequest = useAlertServiceRequest();
  const { data: overview } = useVehicleOverview(vehicleId);
  const alert = overview?.alerts
    .filter(candidate => 'record' in candidate)
    .find(({ record }) => record.code === code);
  if (!alert || alert.openJob) {
    return null;
  }

  const { summary } = describeTroubleCode(t, i18n.language as Language, code);
  return (
    <Button
      variant="secondary"
      label={t('changes.requestService')}
      onPress={() => runAction(() => startServiceRequest(alert.record, summary))}
    />
  );
}
