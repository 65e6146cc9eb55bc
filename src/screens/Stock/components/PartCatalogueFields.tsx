import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PART_CATEGORIES, PART_CONDITIONS } from '../../../../domain/stock/part';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FormTextField } from '../../../components/forms/FormTextField';
import { OptionField } from '../../../components/forms/OptionField';
import type { PartForm } from '../hooks/usePartForm';
import { PART_CATEGORY_ICONS } from '../partCategoryIcons';

/** The optional fields by which a part is searched and filtered. */
export function PartCatalogueFields({ form }: { form: PartForm }) {
  const { t } = useTranslation();
  const category = useController({ control: form.control, name: 'category' }).field;
  const condition = useController({ control: form.control, name: 'condition' }).field;

  return (
    <>
      <OptionField
        label={t('stock.fields.category')}
        options={PART_CATEGORIES.map(value => ({
          value,
          label: t(`stock.categories.${value}`),
          icon: PART_CATEGORY_ICONS[value],
        }))}
        value={category.value}
        onChange={category.onChange}
      />
      <FieldFrame label={t('stock.fields.condition')}>
        <SegmentedControl
          options={PART_CONDITIONS.map(value => ({ value, label: t(`stock.conditions.${value}`) }))}
          value={condition.value}
          onChange={condition.onChange}
        />
      </FieldFrame>
      <FormTextField
        form={form}
        name="brand"
        nextName="fitment"
        kind="name"
        label={t('stock.fields.brand')}
        placeholder={t('common.optional')}
      />
      <FormTextField
        form={form}
        name="fitment"
        kind="name"
        label={t('stock.fields.fitment')}
        placeholder={t('common.optional')}
        hint={t('stock.fitmentHint')}
      />
    </>
  );
}
