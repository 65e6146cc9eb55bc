import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../../domain/marketplace/listing';
import type { Part } from '../../../../domain/stock/part';
import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { IconCircle } from '../../../components/content/IconCircle';
import { Pill } from '../../../components/content/Pill';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { joinDetails } from '../../../utils/joinDetails';
import { PART_CATEGORY_ICONS } from '../partCategoryIcons';

export function PartDescription({ part }: { part: Part | Listing }) {
  const { t } = useTranslation();

  return (
    <>
      <Row>
        <IconCircle icon={PART_CATEGORY_ICONS[part.category]} />
        <Column flex={1}>
          <AppText variant="subheading">{part.name}</AppText>
          <AppText selectable variant="caption" color="muted">
            {joinDetails(part.brand, part.sku)}
          </AppText>
        </Column>
      </Row>
      <Row gap="xs" canWrap>
        <Pill tone="neutral" label={t(`stock.categories.${part.category}`)} />
        <Pill
          tone={part.condition === 'used' ? 'warning' : 'info'}
          label={t(`stock.conditions.${part.condition}`)}
        />
      </Row>
      {part.fitment !== '' && (
        <Row gap="sm" align="flex-start">
          <Icon name="car-sport-outline" color="muted" />
          <AppText>{t('stock.fitsVehicles', { fitment: part.fitment })}</AppText>
        </Row>
      )}
    </>
  );
}
