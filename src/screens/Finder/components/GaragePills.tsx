import { useTranslation } from 'react-i18next';
import type { DirectoryEntry } from '../../../../domain/business/directoryEntry';
import { isBusinessOpen } from '../../../../domain/finder/isBusinessOpen';
import { Pill } from '../../../components/content/Pill';
import { Row } from '../../../components/layout/Row';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';

/** The rating, whether the garage is open, and whether it travels to the customer. */
export function GaragePills({ garage }: { garage: DirectoryEntry }) {
  const { ratingAvg, ratingCount, openingHours } = garage;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const currentTime = useCurrentTime();
  const isOpen = openingHours && isBusinessOpen(openingHours, currentTime);

  return (
    <Row gap="xs" canWrap>
      {ratingCount > 0 ? (
        <Pill
          tone="warning"
          icon="star"
          label={`${formatNumber(ratingAvg, 1)} (${formatNumber(ratingCount)})`}
        />
      ) : (
        <Pill tone="violet" label={t('reviews.new')} />
      )}
      {openingHours && (
        <Pill
          tone={isOpen ? 'success' : 'neutral'}
          label={t(isOpen ? 'finder.openNow' : 'finder.closed')}
        />
      )}
      {garage.isMobile && <Pill tone="info" icon="bicycle" label={t('finder.comesToYou')} />}
    </Row>
  );
}
