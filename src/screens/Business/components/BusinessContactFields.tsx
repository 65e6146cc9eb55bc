import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Position } from '../../../../domain/records/fieldSchemas';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { BusinessForm } from '../hooks/useBusinessForm';
import { PositionField } from './PositionField';

export function BusinessContactFields({ form }: { form: BusinessForm }) {
  const { t } = useTranslation();
  const { field: position, fieldState } = useController({
    control: form.control,
    name: 'position',
  });

  function setPosition(value: Position) {
    position.onChange(value);
    form.clearErrors('position');
  }

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        kind="name"
        label={t('business.name')}
      />
      <FormTextField
        form={form}
        name="phone"
        nextName="landmark"
        kind="phone"
        label={t('common.phone')}
      />
      <FormTextField
        form={form}
        name="landmark"
        label={t('business.landmark')}
        hint={t('business.landmarkHint')}
      />
      <PositionField
        value={position.value}
        onChange={setPosition}
        errorMessage={fieldState.error?.message}
      />
    </>
  );
}
