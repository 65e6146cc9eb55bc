import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PartWithCost } from '../../../../domain/stock/planPartImport';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Screen } from '../../../components/screen/Screen';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useIdentity } from '../../../hooks/useIdentity';
import { PhotoField } from '../../Common/photos/PhotoField';
import { usePartForm } from '../hooks/usePartForm';
import { ListingSwitch } from './ListingSwitch';
import { PartCatalogueFields } from './PartCatalogueFields';
import { PartStockFields } from './PartStockFields';

export function PartEditor({ businessId, part }: { businessId: string; part?: PartWithCost }) {
  const { t } = useTranslation();
  const { role } = useIdentity();
  const { form, savePart } = usePartForm(businessId, part);
  const photoId = useController({ control: form.control, name: 'photoId' }).field;
  const isListed = useController({ control: form.control, name: 'isListed' }).field;
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: savePart,
    successMessage: t('stock.savedToast'),
  });

  return (
    <Screen
      title={t(part ? 'changes.updatePart' : 'changes.createPart')}
      errorMessage={errorMessage}
      footer={<Button label={t('stock.savePart')} onPress={submitForm} />}
    >
      <Card>
        <Row>
          <Column flex={1}>
            <FormTextField
              form={form}
              name="name"
              nextName="sku"
              autoFocus={!part}
              label={t('stock.fields.name')}
            />
          </Column>
          <PhotoField
            maxCount={1}
            photoIds={photoId.value ? [photoId.value] : []}
            onChange={photoIds => photoId.onChange(photoIds[0] ?? null)}
          />
        </Row>
        <FormTextField
          form={form}
          name="sku"
          nextName="price"
          kind="code"
          label={t('stock.fields.sku')}
          hint={t('stock.skuHint')}
        />
      </Card>
      <SectionTitle title={t('stock.priceAndStock')} />
      <PartStockFields form={form} isNewPart={!part} />
      {role === 'retailer' && <ListingSwitch isOn={isListed.value} onChange={isListed.onChange} />}
      <SectionTitle title={t('stock.moreDetails')} />
      <Card>
        <PartCatalogueFields form={form} />
      </Card>
    </Screen>
  );
}
