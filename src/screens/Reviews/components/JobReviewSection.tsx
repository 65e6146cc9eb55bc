import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isBusinessStaff } from '../../../../domain/commands/authorization';
import type { Job } from '../../../../domain/jobs/job';
import { getReviewId } from '../../../../domain/reviews/review';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { useIdentity } from '../../../hooks/useIdentity';
import { useRecord } from '../../../hooks/useRecords';
import { ReviewCard } from './ReviewCard';
import { ReviewSheet } from './ReviewSheet';
import { StarRatingInput } from './StarRatingInput';

/** Asks the customer of a completed job for a rating, and shows the review once it exists. */
export function JobReviewSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { profile } = useIdentity();
  const { data: review } = useRecord('reviews', getReviewId(job.id));
  const [initialRating, setInitialRating] = useState(0);
  const canReview =
    job.status === 'completed' && profile !== null && !isBusinessStaff(profile, job.businessId);

  if (review) {
    return <ReviewCard review={review} authorLabel={t('reviews.yourReview')} />;
  }
  if (review === undefined || !canReview) {
    return null;
  }
  return (
    <Card>
      <AppText variant="subheading" align="center">
        {t('reviews.prompt', { name: job.businessName })}
      </AppText>
      <StarRatingInput rating={initialRating} onChange={setInitialRating} />
      {initialRating > 0 && (
        <ReviewSheet job={job} initialRating={initialRating} onClose={() => setInitialRating(0)} />
      )}
    </Card>
  );
}
