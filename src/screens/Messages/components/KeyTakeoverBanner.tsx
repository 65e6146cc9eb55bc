import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { Column } from '../../../components/layout/Column';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { OnlineButton } from '../../Common/OnlineButton';
import { useDeviceKey } from '../hooks/useDeviceKey';

/** Renders nothing unless another phone has replaced this phone's key. */
export function KeyTakeoverBanner() {
  const { t } = useTranslation();
  const { keyring } = useAccount();
  const { runAction, errorMessage } = useAction();

  if (!useDeviceKey().data?.isSuperseded) {
    return null;
  }
  return (
    <Column gap="sm">
      <Banner
        tone="warning"
        icon="phone-portrait-outline"
        title={t('messages.takeoverTitle')}
        message={t('messages.takeoverMessage')}
      />
      <ErrorBanner message={errorMessage} />
      <OnlineButton
        label={t('messages.takeBack')}
        onPress={() => runAction(() => keyring.publishKey())}
      />
    </Column>
  );
}
