import { useTranslation } from 'react-i18next';
import type { JobPhotoField } from '../../../../domain/jobs/changeJobPhotos';
import type { Job } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { PhotoField } from '../../Common/photos/PhotoField';
import { PhotoStrip } from '../../Common/photos/PhotoStrip';

interface JobPhotosProps {
  job: Job;
  field: JobPhotoField;
  runAction: RunAction;
}

/** Intake or handover photos. While the job is open, staff changes are saved at once. */
export function JobPhotos({ job, field, runAction }: JobPhotosProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const isEditable = useJobViewer(job) !== 'customer' && isOpenJobStatus(job.status);
  const photoIds = job[field];

  const savePhotoIds = (nextIds: string[]) =>
    runAction(() =>
      outbox.submitCommand('changeJobPhotos', {
        jobId: job.id,
        field,
        addedIds: nextIds.filter(id => !photoIds.includes(id)),
        removedIds: photoIds.filter(id => !nextIds.includes(id)),
      }),
    );

  if (!isEditable && photoIds.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={t(field === 'photoIds' ? 'jobs.intakePhotos' : 'jobs.handoverPhotos')}>
      {isEditable ? (
        <PhotoField photoIds={photoIds} onChange={savePhotoIds} />
      ) : (
        <PhotoStrip photoIds={photoIds} />
      )}
    </FieldFrame>
  );
}
