import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FuelEntry } from '../../../../domain/fuel/fuelEntry';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useAccount } from '../../../hooks/useAccount';
import { useNewId } from '../../../hooks/useNewId';
import { FormDateField } from '../../Common/FormDateField';
import { RecordFormSheet } from '../../Common/RecordFormSheet';
import type { VehicleSheetProps } from '../../Vehicles/components/VehicleTabAction';
import { useFuelEntryForm } from '../hooks/useFuelEntryForm';
import { useLinkedAmounts } from '../hooks/useLinkedAmounts';

const TANK_LEVELS = ['full', 'partial'] as const;

export function FuelEntrySheet({
  overview,
  entry,
  onClose,
}: VehicleSheetProps & { entry?: FuelEntry }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const newId = useNewId();
  const id = entry?.id ?? newId;
  // An existing entry keeps its kind when the vehicle's fuel type changes.
  const isCharge = entry ? entry.litres === 0 : overview.fuelLog.isElectric;
  const kind = isCharge ? 'charge' : 'fillUp';
  const form = useFuelEntryForm({ overview, entryId: id, entry, isCharge });
  const changeAmount = useLinkedAmounts(form, entry ? ['cost', 'litres'] : ['pricePerLitre']);
  const fullTank = useController({ control: form.control, name: 'fullTank' }).field;
  const hasMissedFillUp = useController({ control: form.control, name: 'hasMissedFillUp' }).field;

  return (
    <RecordFormSheet
      title={t(entry ? `fuel.${kind}.edit` : `fuel.${kind}.add`)}
      form={form}
      submitLabel={t(`fuel.${kind}.save`)}
      successMessage={t(`fuel.${kind}.saved`)}
      deletion={
        entry && {
          message: t('fuel.deleteMessage'),
          onDelete: () => outbox.removeRecord('fuelEntries', id),
        }
      }
      onSubmit={values =>
        outbox.saveRecord('fuelEntries', { ...values, id, vehicleId: overview.id })
      }
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="odometerKm"
        nextName={isCharge ? 'cost' : 'litres'}
        kind="integer"
        label={t('vehicles.odometer')}
        unit={t('common.kilometres')}
        hint={entry ? undefined : t('vehicles.lastReading', { odometerKm: overview.odometerKm })}
      />
      {!isCharge && (
        <FieldRow>
          <FormTextField
            form={form}
            name="litres"
            nextName="pricePerLitre"
            kind="decimal"
            label={t('fuel.litres')}
            unit={t('fuel.litreUnit')}
            onChangeText={text => changeAmount('litres', text)}
          />
          <FormTextField
            form={form}
            name="pricePerLitre"
            nextName="cost"
            kind="integer"
            label={t('fuel.pricePerLitre')}
            unit={t('common.currency')}
            onChangeText={text => changeAmount('pricePerLitre', text)}
          />
        </FieldRow>
      )}
      <FieldRow>
        <FormTextField
          form={form}
          name="cost"
          kind="integer"
          label={t('vehicles.cost')}
          unit={t('common.currency')}
          onChangeText={text => changeAmount('cost', text)}
        />
        <FormDateField form={form} name="date" label={t('vehicles.date')} />
      </FieldRow>
      {!isCharge && (
        <SegmentedControl
          options={TANK_LEVELS.map(value => ({ value, label: t(`fuel.tankLevels.${value}`) }))}
          value={fullTank.value ? 'full' : 'partial'}
          onChange={level => fullTank.onChange(level === 'full')}
        />
      )}
      {overview.fuelEntries.length > 0 && (
        <SwitchRow
          title={t('fuel.missedPrevious')}
          subtitle={t('fuel.missedPreviousHint')}
          isOn={hasMissedFillUp.value}
          onChange={hasMissedFillUp.onChange}
        />
      )}
    </RecordFormSheet>
  );
}
