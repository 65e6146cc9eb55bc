import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../../domain/marketplace/listing';
import type { Part } from '../../../../domain/stock/part';
import { AmountRow } from '../../../components/content/AmountRow';
import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { Row } from '../../../components/layout/Row';

export function PartDescriptionRows({ part }: { part: Part | Listing }) {
  const { t } = useTranslation();

  return (
    <>
      <AppText variant="subheading">{part.name}</AppText>
      <AmountRow label={t('stock.fields.sku')} value={part.sku} />
      {part.brand !== '' && <AmountRow label={t('stock.fields.brand')} value={part.brand} />}
      <AmountRow
        label={t('stock.fields.category')}
        value={t(`stock.categories.${part.category}`)}
      />
      <AmountRow
        label={t('stock.fields.condition')}
        value={t(`stock.conditions.${part.condition}`)}
      />
      {part.fitment !== '' && (
        <Row gap="sm" align="flex-start">
          <Icon name="car-sport-outline" color="muted" />
          <AppText>{t('stock.fitsVehicles', { fitment: part.fitment })}</AppText>
        </Row>
      )}
    </>
  );
}
