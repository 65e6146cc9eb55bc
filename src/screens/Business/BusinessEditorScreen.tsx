import { useTranslation } from 'react-i18next';
import type { Business } from '../../../domain/business/business';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { RouteProps } from '../../navigation/routes';
import { BusinessContactFields } from './components/BusinessContactFields';
import { BusinessHoursFields } from './components/BusinessHoursFields';
import { BusinessPaymentFields } from './components/BusinessPaymentFields';
import { BusinessScreen } from './components/BusinessScreen';
import { BusinessServiceFields } from './components/BusinessServiceFields';
import { useBusinessForm } from './hooks/useBusinessForm';

const FIELDS_BY_SECTION = {
  contact: BusinessContactFields,
  services: BusinessServiceFields,
  hours: BusinessHoursFields,
  payments: BusinessPaymentFields,
};
export type BusinessSection = keyof typeof FIELDS_BY_SECTION;

function BusinessEditor({ business, section }: { business: Business; section: BusinessSection }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const form = useBusinessForm(business);
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: values =>
      outbox.submitCommand('updateBusiness', { ...values, businessId: business.id }),
    successMessage: t('business.saved'),
  });
  const SectionFields = FIELDS_BY_SECTION[section];

  return (
    <Screen
      title={t(`business.sections.${section}`)}
      subtitle={business.name}
      errorMessage={errorMessage}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <SectionFields form={form} kind={business.kind} />
    </Screen>
  );
}

export function BusinessEditorScreen({ route }: RouteProps<'BusinessEditor'>) {
  const { section } = route.params;
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t(`business.sections.${section}`)}>
      {business => <BusinessEditor business={business} section={section} />}
    </BusinessScreen>
  );
}
