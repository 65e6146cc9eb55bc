import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/content/AppText';
import type { BusinessForm } from '../hooks/useBusinessForm';
import { OpeningHoursField } from './OpeningHoursField';

export function BusinessHoursFields({ form }: { form: BusinessForm }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'openingHours' }).field;

  return (
    <>
      <AppText color="muted">{t('business.hoursHint')}</AppText>
      <OpeningHoursField value={value} onChange={onChange} />
    </>
  );
}
