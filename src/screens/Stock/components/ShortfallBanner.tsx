import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import type { PartNeed } from '../../../../domain/stock/jobPartNeeds';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { FieldRow } from '../../../components/forms/FieldRow';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { StockAdjustmentSheet } from './StockAdjustmentSheet';

export function ShortfallBanner({ job, need }: { job: Job; need: PartNeed }) {
  const { part, requiredQty, shortfallQty } = need;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOrder = useJobViewer(job) === 'owner';
  const [isReceiving, setIsReceiving] = useState(false);

  // Delivery adds the ordered parts to stock, so receiving them here would count them twice.
  if (!canOrder && job.hasOpenOrder) {
    return (
      <Banner
        tone="info"
        icon="bicycle-outline"
        title={part.name}
        message={t('stock.jobPartsOnOrder')}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cube-outline"
      title={part.name}
      message={t('stock.jobShortfall', { requiredQty, shortfallQty, availableQty: part.qty })}
    >
      <FieldRow>
        <Button
          variant="secondary"
          label={t('stock.receive')}
          onPress={() => setIsReceiving(true)}
        />
        {canOrder && (
          <Button
            variant="secondary"
            label={t('stock.order')}
            onPress={() =>
              navigation.navigate('Reorder', { businessId: job.businessId, jobId: job.id })
            }
          />
        )}
      </FieldRow>
      {isReceiving && (
        <StockAdjustmentSheet
          part={part}
          initialKind="received"
          initialQty={shortfallQty}
          onClose={() => setIsReceiving(false)}
        />
      )}
    </Banner>
  );
}
