import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { publicReviewSchema, type PublicReview } from '../../../../domain/reviews/review';
import { Button } from '../../../components/controls/Button';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { fetchGarageReviews } from '../../../services/directory/fetchGarageReviews';
import { ReviewCard } from './ReviewCard';

const PAGE_SIZE = 20;
const reviewListSchema = z.array(publicReviewSchema);

interface ReviewPageProps {
  businessId: string;
  /** The last review of the preceding page; null for the first page. */
  cursor: PublicReview | null;
}

/** One page of reviews, followed on request by the next page. */
function ReviewPage({ businessId, cursor }: ReviewPageProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useServerQuery({
    name: `reviews-${cursor?.id ?? businessId}`,
    schema: reviewListSchema,
    fetchData: connection => fetchGarageReviews(connection, businessId, PAGE_SIZE, cursor),
  });
  const nextCursor = query.data?.[PAGE_SIZE - 1];

  if (query.data?.length === 0) {
    return cursor ? null : (
      <ListCard>
        <ListRow
          icon="star-outline"
          tone="neutral"
          title={t('reviews.emptyTitle')}
          subtitle={t('reviews.emptyMessage')}
        />
      </ListCard>
    );
  }
  return (
    <>
      <QueryBoundary query={query} skeleton={<Skeleton count={1} />}>
        {reviews =>
          reviews.map(review => (
            <ReviewCard
              key={review.id}
              review={review}
              authorLabel={t('reviews.verifiedCustomer')}
            />
          ))
        }
      </QueryBoundary>
      {nextCursor && isExpanded && <ReviewPage businessId={businessId} cursor={nextCursor} />}
      {nextCursor && !isExpanded && (
        <Button
          variant="secondary"
          label={t('reviews.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

export function GarageReviewsSection({ businessId }: { businessId: string }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t('reviews.title')} />
      <ReviewPage businessId={businessId} cursor={null} />
    </>
  );
}
