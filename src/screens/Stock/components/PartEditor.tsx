import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PART_CATEGORIES, PART_CONDITIONS } from '../../../../domain/stock/part';
import type { PartWithCost } from '../../../../domain/stock/planPartImport';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { OptionField } from '../../../components/forms/OptionField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useToast } from '../../../components/overlays/ToastProvider';
import { Screen } from '../../../components/screen/Screen';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIdentity } from '../../../hooks/useIdentity';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { PhotoField } from '../../Common/photos/PhotoField';
import { usePartForm } from '../hooks/usePartForm';
import { PART_CATEGORY_ICONS } from '../partCategoryIcons';
import { ListingSwitch } from './ListingSwitch';

export function PartEditor({ businessId, part }: { businessId: string; part?: PartWithCost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useIdentity();
  const { formatNumber } = useFormatters();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const { form, savePart } = usePartForm(businessId, part);
  const photoId = useController({ control: form.control, name: 'photoId' }).field;
  const category = useController({ control: form.control, name: 'category' }).field;
  const condition = useController({ control: form.control, name: 'condition' }).field;
  const isListed = useController({ control: form.control, name: 'isListed' }).field;
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await savePart(values);
      showToast(t('stock.savedToast'));
      allowExit();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t(part ? 'changes.updatePart' : 'changes.createPart')}
      subtitle={part?.sku}
      errorMessage={errorMessage}
      footer={<Button label={t('stock.savePart')} onPress={submitForm} />}
    >
      <Row>
        <Column flex={1}>
          <FormTextField
            form={form}
            name="name"
            nextName={part ? 'price' : 'sku'}
            label={t('stock.fields.name')}
          />
        </Column>
        <PhotoField
          maxCount={1}
          photoIds={photoId.value ? [photoId.value] : []}
          onChange={photoIds => photoId.onChange(photoIds[0] ?? null)}
        />
      </Row>
      {!part && (
        <FormTextField
          form={form}
          name="sku"
          nextName="price"
          kind="code"
          label={t('stock.fields.sku')}
          hint={t('stock.skuHint')}
        />
      )}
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
          nextName={part ? 'reorderLevel' : 'qty'}
          kind="integer"
          unit={t('common.currency')}
          label={t('stock.fields.cost')}
          hint={t('stock.costHint')}
        />
      </FieldRow>
      <FieldRow>
        {!part && (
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
        hint={t('stock.fitmentHint')}
      />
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
      {role === 'retailer' && <ListingSwitch isOn={isListed.value} onChange={isListed.onChange} />}
    </Screen>
  );
}
