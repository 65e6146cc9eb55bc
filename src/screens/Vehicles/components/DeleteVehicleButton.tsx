import { useTranslation } from 'react-i18next';
import type { VehicleRecords } from '../../../../domain/vehicles/buildVehicleOverview';
import { assertNoOpenJob } from '../../../../domain/vehicles/deleteVehicle';
import { getVehicleName } from '../../../../domain/vehicles/vehicle';
import { Button } from '../../../components/controls/Button';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { removeVehicle } from '../../../services/vehicles/removeVehicle';

interface DeleteVehicleButtonProps {
  records: VehicleRecords;
  runAction: RunAction;
  onDeleted(): void;
}

export function DeleteVehicleButton({ records, runAction, onDeleted }: DeleteVehicleButtonProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function confirmDeletion() {
    assertNoOpenJob(records.jobs);
    const isConfirmed = await requestConfirmation({
      title: t('vehicles.deleteTitle', { name: getVehicleName(records.vehicle) }),
      message: t('vehicles.deleteMessage', {
        fuelCount: records.fuelEntries.length,
        documentCount: records.documents.length,
        serviceCount: records.serviceRecords.length,
      }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await removeVehicle(account, records);
      showToast(t('vehicles.deleted'));
      onDeleted();
    }
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('changes.deleteVehicle')}
      onPress={() => runAction(confirmDeletion)}
    />
  );
}
