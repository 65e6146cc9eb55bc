import { z } from 'zod';
import type { CommandContext } from '../commands/defineCommand';
import { parseInput } from '../commands/parseInput';
import type { SyncedRecord } from '../records/recordSchemas';
import {
  createRecord,
  updateRecord,
  type RecordFields,
  type TypedRecordWrite,
} from '../records/recordWrites';
import { jobSchema, type Job, type JobEvent } from './job';
import { getJobScopes } from './jobAccess';
import { assertJobTransition, type JobStatus } from './jobStatus';

type DerivedField =
  Exclude<keyof SyncedRecord, 'id'> | 'number' | 'status' | 'timeline' | 'createdAt';
type NewJobFields = Omit<z.input<typeof jobSchema>, DerivedField>;
type JobChanges = Partial<RecordFields<'jobs'>>;

const jobFieldsSchema = jobSchema.omit({ version: true, updatedAt: true, isDeleted: true });

export function createJobEvent(context: CommandContext, type: JobEvent['type']): JobEvent {
  return {
    type,
    at: context.occurredAt,
    actorId: context.actor.id,
    actorName: context.actor.name,
    note: null,
    photoIds: [],
  };
}

/** Creates a job in status requested. Omitted fields take the defaults of jobSchema. */
export function createJob(context: CommandContext, fields: NewJobFields): TypedRecordWrite<'jobs'> {
  const job = parseInput(jobFieldsSchema, {
    ...fields,
    readScopes: getJobScopes(fields),
    number: null,
    status: 'requested',
    timeline: [createJobEvent(context, 'requested')],
    createdAt: context.occurredAt,
  });
  return createRecord('jobs', job);
}

export function appendJobEvent(
  context: CommandContext,
  job: Job,
  type: JobEvent['type'],
  changes: JobChanges = {},
): TypedRecordWrite<'jobs'> {
  const timeline = [...job.timeline, createJobEvent(context, type)];
  return updateRecord('jobs', job, { ...changes, timeline });
}

/** Checks the transition, then sets the status and appends its timeline event. */
export function transitionJob(
  context: CommandContext,
  job: Job,
  status: JobStatus,
  changes: JobChanges = {},
): TypedRecordWrite<'jobs'> {
  assertJobTransition(job.status, status);
  return appendJobEvent(context, job, status, { ...changes, status });
}
