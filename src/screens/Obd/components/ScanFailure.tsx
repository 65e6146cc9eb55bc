import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/content/Icon';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { usePlatform } from '../../../hooks/useServices';
import type { ScanFailureReason } from '../../../services/obd/ScanError';

const FAILURE_ICONS: Record<ScanFailureReason, IconName> = {
  bluetooth_denied: 'lock-closed',
  bluetooth_off: 'bluetooth',
  bluetooth_unsupported: 'phone-portrait',
  no_adapter: 'search',
  connection_failed: 'unlink',
  not_elm327: 'help',
  ignition_off: 'key',
  connection_lost: 'unlink',
  read_failed: 'alert-circle',
  clear_rejected: 'alert-circle',
};

const ADAPTER_FAILURES: ScanFailureReason[] = [
  'connection_failed',
  'not_elm327',
  'ignition_off',
  'connection_lost',
  'read_failed',
];

interface ScanFailureProps {
  reason: ScanFailureReason;
  onChangeAdapter(): void;
}

export function ScanFailure({ reason, onChangeAdapter }: ScanFailureProps) {
  const { t } = useTranslation();
  const { permissions, reportError } = usePlatform();
  return (
    <>
      <EmptyState
        tone="warning"
        icon={FAILURE_ICONS[reason]}
        title={t(`obd.failures.${reason}.title`)}
        message={t(`obd.failures.${reason}.message`)}
      />
      {reason === 'bluetooth_denied' && (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={() => permissions.openSettings().catch(reportError)}
        />
      )}
      {ADAPTER_FAILURES.includes(reason) && (
        <Button variant="secondary" label={t('obd.changeAdapter')} onPress={onChangeAdapter} />
      )}
    </>
  );
}
