import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { serviceRecordSchema, type ServiceRecord } from '../../../../domain/history/serviceRecord';
import { amountSchema, nameSchema } from '../../../../domain/records/fieldSchemas';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNewId } from '../../../hooks/useNewId';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank, moneyField } from '../../../utils/formFields';
import { FormDateField } from '../../Common/FormDateField';
import { RecordFormSheet } from '../../Common/RecordFormSheet';
import type { VehicleSheetProps } from '../../Vehicles/components/VehicleTabAction';
import { createOdometerCheck, odometerField } from '../../Vehicles/createOdometerCheck';

const formSchema = serviceRecordSchema
  .pick({ date: true, description: true, countsAsService: true })
  .extend({
    providerName: allowBlank(nameSchema),
    odometerKm: allowBlank(odometerField),
    cost: allowBlank(moneyField.pipe(amountSchema)),
  });

export function ServiceRecordSheet({
  overview,
  record,
  onClose,
}: VehicleSheetProps & { record?: ServiceRecord }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { formatNumber } = useFormatters();
  const newId = useNewId();
  const id = record?.id ?? newId;
  const formatOptional = (value: number | null = null) =>
    value === null ? '' : formatNumber(value);
  const checkOdometer = createOdometerCheck(t, overview.readings, {
    recordId: id,
    source: 'service',
    date: overview.today,
  });
  const form = useZodForm(formSchema.superRefine(checkOdometer), {
    date: record?.date ?? overview.today,
    description: record?.description ?? '',
    providerName: record?.providerName ?? '',
    odometerKm: formatOptional(record?.odometerKm),
    cost: formatOptional(record?.cost),
    countsAsService: record?.countsAsService ?? true,
  });
  const countsAsService = useController({ control: form.control, name: 'countsAsService' }).field;

  return (
    <RecordFormSheet
      title={t(record ? 'history.editService' : 'history.addService')}
      form={form}
      submitLabel={t('common.save')}
      successMessage={t('history.serviceSaved')}
      deletion={
        record && {
          message: t('history.deleteMessage'),
          onDelete: () => outbox.removeRecord('serviceRecords', id),
        }
      }
      onSubmit={values =>
        outbox.saveRecord('serviceRecords', { ...values, id, vehicleId: overview.id })
      }
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="description"
        nextName="odometerKm"
        label={t('history.work')}
        placeholder={t('history.workPlaceholder')}
      />
      <FieldRow>
        <FormTextField
          form={form}
          name="odometerKm"
          nextName="cost"
          kind="integer"
          label={t('vehicles.odometer')}
          unit={t('common.kilometres')}
          placeholder={t('common.optional')}
        />
        <FormTextField
          form={form}
          name="cost"
          nextName="providerName"
          kind="integer"
          label={t('vehicles.cost')}
          unit={t('common.currency')}
          placeholder={t('common.optional')}
        />
      </FieldRow>
      <FormTextField
        form={form}
        name="providerName"
        kind="name"
        label={t('history.provider')}
        placeholder={t('common.optional')}
      />
      <FormDateField form={form} name="date" label={t('vehicles.date')} />
      <SwitchRow
        title={t('history.countsAsService')}
        subtitle={t('history.countsAsServiceHint')}
        isOn={countsAsService.value}
        onChange={countsAsService.onChange}
      />
    </RecordFormSheet>
  );
}
