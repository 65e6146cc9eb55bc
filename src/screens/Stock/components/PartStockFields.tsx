import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useFormatters } from '../../../hooks/useFormatters';
import { moneyField } from '../../../utils/formFields';
import type { PartForm } from '../hooks/usePartForm';

/** The quantity is entered for a new part only; afterwards, movements change it. */
export function PartStockFields({ form, isNewPart }: { form: PartForm; isNewPart: boolean }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [price, cost] = useWatch({ control: form.control, name: ['price', 'cost'] }).map(
    text => moneyField.safeParse(text).data,
  );
  const profit = price === undefined || cost === undefined ? null : price - cost;

  return (
    <>
      <FieldRow>
        <FormTextField
          form={form}
          name="price"
          nextName="cost"
          kind="integer"
          unit={t('common.currency')}
          label={t('stock.fields.price')}
        />
        <FormTextField
          form={form}
          name="cost"
          nextName={isNewPart ? 'qty' : 'reorderLevel'}
          kind="integer"
          unit={t('common.currency')}
          label={t('stock.fields.cost')}
          hint={t('stock.costHint')}
        />
      </FieldRow>
      {profit !== null && (
        <Banner
          tone={profit < 0 ? 'warning' : 'success'}
          icon={profit < 0 ? 'trending-down' : 'trending-up'}
          message={t(profit < 0 ? 'stock.unitLoss' : 'stock.unitProfit', {
            amount: Math.abs(profit),
          })}
        />
      )}
      <FieldRow>
        {isNewPart && (
          <FormTextField
            form={form}
            name="qty"
            placeholder={formatNumber(0)}
            nextName="reorderLevel"
            kind="integer"
            label={t('stock.fields.qty')}
          />
        )}
        <FormTextField
          form={form}
          name="reorderLevel"
          placeholder={formatNumber(0)}
          nextName="brand"
          kind="integer"
          label={t('stock.fields.reorderLevel')}
          hint={t('stock.reorderLevelHint')}
        />
      </FieldRow>
    </>
  );
}
