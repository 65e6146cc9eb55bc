import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STANDARD_TAX_RATE_PCT } from '../../../../domain/billing/pricing';
import type { BusinessKind } from '../../../../domain/business/business';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListCard } from '../../../components/layout/ListCard';
import type { BusinessForm } from '../hooks/useBusinessForm';

function TaxFields({ form }: { form: BusinessForm }) {
  const { t } = useTranslation();
  const { errors } = form.formState;
  const [isVatRegistered, setIsVatRegistered] = useState(
    form.getValues('defaultTaxRatePct') !== '0',
  );

  function changeVatRegistration(isOn: boolean) {
    setIsVatRegistered(isOn);
    form.setValue('defaultTaxRatePct', String(isOn ? STANDARD_TAX_RATE_PCT : 0), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('business.vatRegistered')}
          subtitle={t('business.vatRegisteredHint')}
          isOn={isVatRegistered}
          onChange={changeVatRegistration}
        />
      </ListCard>
      <FieldRow>
        <FormTextField
          form={form}
          name="tin"
          nextName="mobileMoneyCode"
          kind="integer"
          label={t('business.tin')}
          placeholder={t('common.optional')}
          errorMessage={errors.tin && t('business.tinInvalid')}
        />
        {isVatRegistered && (
          <FormTextField
            form={form}
            name="defaultTaxRatePct"
            nextName="mobileMoneyCode"
            kind="decimal"
            unit="%"
            label={t('billing.taxRate')}
          />
        )}
      </FieldRow>
    </>
  );
}

/** Only a garage's invoices show tax. A shop's prices are final. */
export function BusinessPaymentFields({ form, kind }: { form: BusinessForm; kind: BusinessKind }) {
  const { t } = useTranslation();
  const { errors } = form.formState;

  return (
    <>
      {kind === 'garage' && <TaxFields form={form} />}
      <FormTextField
        form={form}
        name="mobileMoneyCode"
        kind="integer"
        label={t('business.mobileMoneyCode')}
        placeholder={t('common.optional')}
        hint={t('business.mobileMoneyCodeHint')}
        errorMessage={errors.mobileMoneyCode && t('business.mobileMoneyCodeInvalid')}
      />
    </>
  );
}
