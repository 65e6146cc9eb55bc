import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useAccount } from '../../hooks/useAccount';
import type { RouteProps } from '../../navigation/routes';
import { AccessCodeForm } from '../Business/components/AccessCodeForm';

export function JoinGarageScreen({ navigation }: RouteProps<'JoinGarage'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();

  async function submitCode(code: string) {
    const { businessName } = await account.callFunction('joinGarage', { code });
    showToast(t('staff.joined', { businessName }));
    navigation.goBack();
  }

  return (
    <AccessCodeForm
      title={t('staff.joinTitle')}
      icon="construct"
      instructions={t('staff.joinInstructions')}
      submitLabel={t('staff.join')}
      onSubmit={submitCode}
    />
  );
}
