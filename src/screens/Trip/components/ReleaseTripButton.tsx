import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';

interface ReleaseTripButtonProps {
  tripId: string;
  viewer: 'driver' | 'retailer';
  runAction: RunAction;
}

export function ReleaseTripButton({ tripId, viewer, runAction }: ReleaseTripButtonProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const label = t(`delivery.release.${viewer}.label`);

  async function confirmRelease() {
    const isConfirmed = await requestConfirmation({
      title: t(`delivery.release.${viewer}.title`),
      message: t(`delivery.release.${viewer}.message`),
      confirmLabel: label,
    });
    if (isConfirmed) {
      await outbox.submitCommand('releaseTrip', { tripId });
    }
  }

  return <Button variant="link" label={label} onPress={() => runAction(confirmRelease)} />;
}
