import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pricingSchema } from '../../../../domain/billing/pricing';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { PromisedTimeField } from '../../Jobs/components/PromisedTimeField';
import type { BillForm, BillKind } from '../hooks/useBillForm';

const TAX_MODES = pricingSchema.shape.taxMode.unwrap().options;

/** The fields under a bill's lines. A supplementary quote takes its tax from the first quote. */
export function BillTermsFields({ form, kind }: { form: BillForm; kind: BillKind }) {
  const { t } = useTranslation();
  const taxMode = useController({ control: form.control, name: 'taxMode' }).field;
  const promisedAt = useController({ control: form.control, name: 'promisedAt' }).field;
  const tinError = useController({ control: form.control, name: 'customerTin' }).fieldState.error;
  const isTaxEditable = kind !== 'supplement';

  return (
    <>
      <FieldRow>
        <FormTextField
          form={form}
          name="discount"
          kind="integer"
          unit={t('common.currency')}
          label={t('billing.discount')}
        />
        {isTaxEditable && (
          <FormTextField
            form={form}
            name="taxRatePct"
            kind="decimal"
            unit="%"
            label={t('billing.taxRate')}
          />
        )}
      </FieldRow>
      {isTaxEditable && (
        <SegmentedControl
          options={TAX_MODES.map(value => ({ value, label: t(`billing.taxModes.${value}`) }))}
          value={taxMode.value}
          onChange={taxMode.onChange}
        />
      )}
      {kind === 'quote' && (
        <PromisedTimeField value={promisedAt.value} onChange={promisedAt.onChange} />
      )}
      {(kind === 'invoice' || kind === 'reissue') && (
        <>
          <FormTextField
            form={form}
            name="customerTin"
            nextName="ebmReceiptNumber"
            kind="integer"
            label={t('billing.customerTin')}
            placeholder={t('common.optional')}
            errorMessage={tinError && t('business.tinInvalid')}
          />
          <FormTextField
            form={form}
            name="ebmReceiptNumber"
            kind="code"
            label={t('billing.ebmReceiptNumber')}
            placeholder={t('common.optional')}
            hint={t('billing.ebmNotice')}
          />
        </>
      )}
    </>
  );
}
