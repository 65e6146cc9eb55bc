import { ANONYMIZED_TEXT } from '../../../domain/account/anonymization';
import { isBusinessOwner } from '../../../domain/commands/authorization';
import { deleteRecord, updateRecord, type RecordWrite } from '../../../domain/records/recordWrites';
import { garageCollections } from '../../../domain/registry/garage';
import type { ServerContext } from '../commands/ServerContext';
import { deactivateMember } from '../garage/deactivateMember';
import { anonymizeNotifications } from './anonymizeNotifications';
import {
  deleteMatches,
  matchAccountScope,
  matchOwnedBusiness,
  matchStaffRecord,
  matchUser,
} from './deletionFilters';
import type { DeletionPolicies } from './DeletionStep';
import { anonymizeCustomer, JOB_DELETION_STEPS } from './jobDeletionSteps';

const ANONYMOUS_BILL_FIELDS = {
  customerId: null,
  customerName: ANONYMIZED_TEXT,
  plate: ANONYMIZED_TEXT,
};

export const GARAGE_DELETION_POLICIES: DeletionPolicies<keyof typeof garageCollections> = {
  jobs: JOB_DELETION_STEPS,
  quotes: [
    {
      getFilters: matchUser('customerId'),
      handleRecord: quote => [updateRecord('quotes', quote, ANONYMOUS_BILL_FIELDS)],
    },
    {
      getFilters: matchOwnedBusiness(),
      handleRecord: quote =>
        quote.customerId && quote.status !== 'draft' ? [] : [deleteRecord('quotes', quote)],
    },
  ],
  // Invoices and payments are accounting records: they keep their amounts and lose the person.
  invoices: [
    {
      getFilters: matchUser('customerId'),
      handleRecord: invoice => [
        updateRecord('invoices', invoice, { ...ANONYMOUS_BILL_FIELDS, customerTin: null }),
      ],
    },
    {
      getFilters: matchOwnedBusiness(),
      handleRecord(invoice) {
        if (invoice.status === 'draft') {
          return [deleteRecord('invoices', invoice)];
        }
        return invoice.customerId
          ? []
          : [updateRecord('invoices', invoice, { ...ANONYMOUS_BILL_FIELDS, customerTin: null })];
      },
    },
  ],
  payments: [
    {
      getFilters: matchAccountScope,
      async handleRecord(payment, context) {
        const { actor } = context;
        const hasOtherPayerAccount =
          isBusinessOwner(actor, payment.businessId) &&
          payment.readScopes.some(scope => !actor.grantedScopes.includes(scope));
        return hasOtherPayerAccount
          ? []
          : [
              updateRecord('payments', payment, { payerName: ANONYMIZED_TEXT }),
              ...(await anonymizeNotifications(context, payment.id, 'payerName')),
            ];
      },
    },
  ],
  inspections: [
    {
      getFilters: matchUser('signedBy'),
      handleRecord: inspection => [
        updateRecord('inspections', inspection, {
          signedByName: ANONYMIZED_TEXT,
          items: inspection.items.map(item => ({ ...item, photoIds: [] })),
        }),
      ],
    },
  ],
  garageVehicles: [
    {
      getFilters: matchUser('accountId'),
      async handleRecord(vehicle, context) {
        // The garage can have entered further vehicles, and their jobs, under the same customer.
        const customer = await context.findRecord('garageCustomers', vehicle.garageCustomerId);
        const vehicles = await context.findRecords('garageVehicles', {
          garageCustomerId: vehicle.garageCustomerId,
        });
        const jobWrites = await Promise.all(
          vehicles.map(({ id }) => anonymizeWalkInJobs(context, id)),
        );
        return [
          ...(customer ? [deleteRecord('garageCustomers', customer)] : []),
          ...vehicles.map(record => deleteRecord('garageVehicles', record)),
          ...jobWrites.flat(),
        ];
      },
    },
    deleteMatches('garageVehicles', matchOwnedBusiness()),
  ],
  garageCustomers: [deleteMatches('garageCustomers', matchOwnedBusiness())],
  staffMembers: [
    { getFilters: matchOwnedBusiness(), closesOpenWork: true, handleRecord: deactivateMember },
    { getFilters: matchUser('profileId'), closesOpenWork: true, handleRecord: deactivateMember },
    // A record that another account has since taken over is theirs.
    {
      getFilters: matchStaffRecord,
      handleRecord: async (member, context) => [
        ...(member.profileId
          ? []
          : [updateRecord('staffMembers', member, { name: ANONYMIZED_TEXT })]),
        ...(await anonymizeNotifications(context, member.id, 'senderName')),
      ],
    },
    deleteMatches('staffMembers', matchOwnedBusiness()),
  ],
  shifts: [deleteMatches('shifts', matchOwnedBusiness())],
  savedServices: [deleteMatches('savedServices', matchOwnedBusiness())],
  accessCodes: [deleteMatches('accessCodes', matchUser('redeemedBy'))],
};

async function anonymizeWalkInJobs(
  context: ServerContext,
  garageVehicleId: string,
): Promise<RecordWrite[]> {
  const writes: RecordWrite[] = [];
  for (const job of await context.findRecords('jobs', { garageVehicleId, customerId: null })) {
    const filter = { jobId: job.id };
    const [quotes, invoices, payments] = await Promise.all([
      context.findRecords('quotes', filter),
      context.findRecords('invoices', filter),
      context.findRecords('payments', filter),
    ]);
    writes.push(
      updateRecord('jobs', job, anonymizeCustomer(job)),
      ...quotes.map(quote => updateRecord('quotes', quote, ANONYMOUS_BILL_FIELDS)),
      ...invoices.map(invoice =>
        updateRecord('invoices', invoice, { ...ANONYMOUS_BILL_FIELDS, customerTin: null }),
      ),
      ...payments.map(payment => updateRecord('payments', payment, { payerName: ANONYMIZED_TEXT })),
      ...(await anonymizeNotifications(context, job.id, 'plate', 'customerName')),
    );
  }
  return writes;
}
