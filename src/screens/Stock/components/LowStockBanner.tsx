import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/content/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { Column } from '../../../components/layout/Column';
import { Sheet } from '../../../components/overlays/Sheet';
import { useIdentity } from '../../../hooks/useIdentity';
import { useLowPartCount, useLowParts } from '../hooks/useParts';
import { PartRow } from './PartRow';

const MAX_LISTED_COUNT = 30;

function LowPartsSheet({ businessId, onClose }: { businessId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { data: parts = [] } = useLowParts(businessId);

  return (
    <Sheet title={t('stock.lowStock')} onClose={onClose}>
      <Column>
        {parts.slice(0, MAX_LISTED_COUNT).map(part => (
          <PartRow key={part.id} part={part} />
        ))}
      </Column>
      {parts.length > MAX_LISTED_COUNT && (
        <AppText color="muted">
          {t('common.countOfTotal', { value: MAX_LISTED_COUNT, total: parts.length })}
        </AppText>
      )}
    </Sheet>
  );
}

/** An owner reorders the low parts. A mechanic cannot order, and sees their list. */
export function LowStockBanner({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useIdentity();
  const count = useLowPartCount(businessId);
  const [isListOpen, setIsListOpen] = useState(false);

  if (count === 0) {
    return null;
  }
  const action =
    role === 'owner'
      ? { label: t('stock.reorder'), onPress: () => navigation.navigate('Reorder', { businessId }) }
      : { label: t('stock.view'), onPress: () => setIsListOpen(true) };
  return (
    <>
      <Banner
        tone="warning"
        icon="cube-outline"
        message={t('stock.lowCount', { count })}
        action={action}
      />
      {isListOpen && <LowPartsSheet businessId={businessId} onClose={() => setIsListOpen(false)} />}
    </>
  );
}
