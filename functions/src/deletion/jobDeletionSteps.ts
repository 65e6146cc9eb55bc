import { ANONYMIZED_TEXT, anonymizeEvents } from '../../../domain/account/anonymization';
import type { Job } from '../../../domain/jobs/job';
import { canTransitionJob, isOpenJobStatus } from '../../../domain/jobs/jobStatus';
import { appendJobEvent, transitionJob } from '../../../domain/jobs/jobWrites';
import { deleteRecord, updateRecord } from '../../../domain/records/recordWrites';
import { anonymizeNotifications } from './anonymizeNotifications';
import { matchEmployer, matchOwnedBusiness, matchUser } from './deletionFilters';
import type { DeletionStep } from './DeletionStep';

export function anonymizeCustomer(job: Job) {
  const isCustomerText = job.timeline[0]?.actorId === job.customerId;
  const workDescription = job.workLines[0]?.description ?? ANONYMIZED_TEXT;
  return {
    // The garage finishes a job that is under way as it would a walk-in's.
    customerId: null,
    garageVehicleId: null,
    customerName: ANONYMIZED_TEXT,
    customerPhone: '',
    vin: null,
    plate: ANONYMIZED_TEXT,
    description: isCustomerText ? workDescription : job.description,
  };
}

/** The account's files are deleted, so the job must stop listing them. */
function removeActorTraces(job: Job, uid: string) {
  const filterPhotoIds = (photoIds: string[]) => photoIds.filter(id => !id.startsWith(`${uid}_`));
  return {
    photoIds: filterPhotoIds(job.photoIds),
    handoverPhotoIds: filterPhotoIds(job.handoverPhotoIds),
    timeline: anonymizeEvents(job.timeline, uid).map(event => ({
      ...event,
      photoIds: filterPhotoIds(event.photoIds),
    })),
  };
}

export const JOB_DELETION_STEPS: DeletionStep<'jobs'>[] = [
  {
    getFilters: matchUser('customerId'),
    closesOpenWork: true,
    handleRecord: (job, context) =>
      canTransitionJob(job.status, 'cancelled') ? [transitionJob(context, job, 'cancelled')] : [],
  },
  {
    getFilters: matchOwnedBusiness(),
    closesOpenWork: true,
    // Nobody is left to finish the work, so this cancels a job in any open status.
    handleRecord: (job, context) =>
      isOpenJobStatus(job.status)
        ? [appendJobEvent(context, job, 'cancelled', { status: 'cancelled' })]
        : [],
  },
  {
    getFilters: matchUser('customerId'),
    handleRecord: async (job, context) => [
      updateRecord('jobs', job, {
        ...anonymizeCustomer(job),
        ...removeActorTraces(job, context.actor.id),
      }),
      ...(await anonymizeNotifications(context, job.id, 'plate', 'customerName')),
    ],
  },
  {
    getFilters: matchOwnedBusiness(),
    // A customer with an account keeps the job in their vehicle's history.
    handleRecord: (job, { actor }) => [
      job.customerId
        ? updateRecord('jobs', job, {
            ...removeActorTraces(job, actor.id),
            businessPhone: '',
            businessLandmark: null,
            businessMobileMoneyCode: null,
            mechanicName: job.mechanicId === actor.id ? ANONYMIZED_TEXT : job.mechanicName,
          })
        : deleteRecord('jobs', job),
    ],
  },
  {
    getFilters: matchEmployer,
    handleRecord(job, { actor }) {
      const wasMechanic = actor.staffIds.includes(job.mechanicId ?? '');
      const hasActed = JSON.stringify(job).includes(actor.id);
      const mechanic = wasMechanic && { mechanicName: ANONYMIZED_TEXT, mechanicProfileId: null };
      return wasMechanic || hasActed
        ? [updateRecord('jobs', job, { ...removeActorTraces(job, actor.id), ...mechanic })]
        : [];
    },
  },
];
