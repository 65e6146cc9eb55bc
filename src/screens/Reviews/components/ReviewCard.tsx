import type { PublicReview } from '../../../../domain/reviews/review';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { StarRating } from './StarRating';

export function ReviewCard({ review, authorLabel }: { review: PublicReview; authorLabel: string }) {
  const { formatDay } = useFormatters();

  return (
    <Card>
      <Row justify="space-between" gap="xs" canWrap>
        <StarRating rating={review.rating} />
        <AppText variant="caption" color="muted">
          {joinDetails(authorLabel, formatDay(review.createdAt))}
        </AppText>
      </Row>
      {review.comment !== '' && <AppText>{review.comment}</AppText>}
      <PendingSyncLabel recordId={review.id} />
    </Card>
  );
}
