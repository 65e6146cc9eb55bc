import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { ListCard } from '../../../components/layout/ListCard';
import type { RunAction } from '../../../hooks/useAction';
import { useBiometricLock } from '../../../hooks/useBiometricLock';

interface BiometricLockCardProps {
  runAction: RunAction;
  onChange?(isEnabled: boolean): Promise<void>;
}

/** Renders nothing on a phone without a sensor. */
export function BiometricLockCard({ runAction, onChange }: BiometricLockCardProps) {
  const { t } = useTranslation();
  const { hasSensor, isEnabled, setEnabled } = useBiometricLock();

  const toggleLock = (shouldEnable: boolean) =>
    runAction(async () => {
      const isNowEnabled = await setEnabled(shouldEnable);
      await onChange?.(isNowEnabled);
    });

  return (
    hasSensor && (
      <ListCard>
        <SwitchRow
          icon="finger-print"
          title={t('account.biometricUnlock')}
          subtitle={t('account.biometricHint')}
          isOn={isEnabled}
          onChange={toggleLock}
        />
      </ListCard>
    )
  );
}
