import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { reviewSchema } from '../../../../domain/reviews/review';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useAccount } from '../../../hooks/useAccount';
import { useZodForm } from '../../../hooks/useZodForm';
import { RecordFormSheet } from '../../Common/RecordFormSheet';
import { StarRatingInput } from './StarRatingInput';

const formSchema = reviewSchema.pick({ rating: true, comment: true });

interface ReviewSheetProps {
  job: Job;
  initialRating: number;
  onClose(): void;
}

export function ReviewSheet({ job, initialRating, onClose }: ReviewSheetProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const form = useZodForm(formSchema, { rating: initialRating, comment: '' });
  const rating = useController({ control: form.control, name: 'rating' }).field;

  return (
    <RecordFormSheet
      title={t('reviews.prompt', { name: job.businessName })}
      form={form}
      submitLabel={t('reviews.send')}
      successMessage={t('reviews.sent')}
      onSubmit={values => outbox.submitCommand('reviewJob', { ...values, jobId: job.id })}
      onClose={onClose}
    >
      <StarRatingInput rating={rating.value} onChange={rating.onChange} />
      <FormTextField
        form={form}
        name="comment"
        kind="note"
        label={t('reviews.comment')}
        placeholder={t('common.optional')}
        hint={t('reviews.commentHint')}
      />
    </RecordFormSheet>
  );
}
