import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VEHICLE_TYPES, type Vehicle } from '../../../../domain/vehicles/vehicle';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { CatalogueModel } from '../../../constants/vehicleCatalogue';
import { CatalogueSearch } from './CatalogueSearch';

interface VehicleModelFieldsProps {
  /** Called after a catalogue model is selected, or without one on the return key of the last field. */
  onComplete(model?: CatalogueModel): void;
}

/** The catalogue search, and the type, make and model fields of the enclosing FormProvider. */
export function VehicleModelFields({ onComplete }: VehicleModelFieldsProps) {
  const { t } = useTranslation();
  const form = useFormContext<Pick<Vehicle, 'type' | 'make' | 'model'>>();
  const type = useController({ control: form.control, name: 'type' }).field;

  function selectModel(model: CatalogueModel) {
    for (const name of ['type', 'make', 'model'] as const) {
      form.setValue(name, model[name], { shouldDirty: true, shouldValidate: true });
    }
    onComplete(model);
  }

  return (
    <>
      <CatalogueSearch onSelect={selectModel} />
      <SegmentedControl
        options={VEHICLE_TYPES.map(value => ({ value, label: t(`vehicles.types.${value}`) }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FieldRow>
        <FormTextField
          form={form}
          name="make"
          nextName="model"
          kind="name"
          label={t('vehicles.make')}
        />
        <FormTextField
          form={form}
          name="model"
          kind="name"
          label={t('vehicles.model')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => onComplete()}
        />
      </FieldRow>
    </>
  );
}
