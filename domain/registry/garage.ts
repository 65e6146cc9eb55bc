import { z } from 'zod';
import { approveQuote } from '../billing/approveQuote';
import { declineQuote } from '../billing/declineQuote';
import { deleteSavedService } from '../billing/deleteSavedService';
import { invoicesCollection } from '../billing/invoice';
import { quotesCollection } from '../billing/quote';
import { reissueInvoice } from '../billing/reissueInvoice';
import { savedServicesCollection } from '../billing/savedService';
import { saveInvoiceDraft } from '../billing/saveInvoiceDraft';
import { saveQuoteDraft } from '../billing/saveQuoteDraft';
import { saveService } from '../billing/saveService';
import { sendInvoice } from '../billing/sendInvoice';
import { sendQuote } from '../billing/sendQuote';
import { sendSupplementaryQuote } from '../billing/sendSupplementaryQuote';
import { setEbmReceiptNumber } from '../billing/setEbmReceiptNumber';
import { withdrawQuote } from '../billing/withdrawQuote';
import {
  accessCodesCollection,
  accessCodeTextSchema,
  issuedCodeSchema,
} from '../business/accessCode';
import { updateBusiness } from '../business/updateBusiness';
import { createWalkInJob } from '../customers/createWalkInJob';
import { garageCustomersCollection } from '../customers/garageCustomer';
import { garageVehiclesCollection } from '../customers/garageVehicle';
import { updateCustomerVehicle } from '../customers/updateCustomerVehicle';
import { vehicleClaimInputSchema, vehicleClaimResultSchema } from '../customers/vehicleClaim';
import { inspectionsCollection } from '../inspections/inspection';
import { signInspection } from '../inspections/signInspection';
import { assignMechanic } from '../jobs/assignMechanic';
import { cancelJob } from '../jobs/cancelJob';
import { changeJobPhotos } from '../jobs/changeJobPhotos';
import { completeJob } from '../jobs/completeJob';
import { createReworkJob } from '../jobs/createReworkJob';
import { jobsCollection } from '../jobs/job';
import { markJobReady } from '../jobs/markJobReady';
import { postJobUpdate } from '../jobs/postJobUpdate';
import { reopenJob } from '../jobs/reopenJob';
import { setWaitingForParts } from '../jobs/setWaitingForParts';
import { startWork } from '../jobs/startWork';
import { updateJobDetails } from '../jobs/updateJobDetails';
import { confirmPayment } from '../payments/confirmPayment';
import { failPayment } from '../payments/failPayment';
import { paymentsCollection } from '../payments/payment';
import { recordJobPayment } from '../payments/recordJobPayment';
import { reversePayment } from '../payments/reversePayment';
import { idSchema } from '../records/fieldSchemas';
import { copyLastWeekShifts } from '../staff/copyLastWeekShifts';
import { deactivateStaffMember } from '../staff/deactivateStaffMember';
import { deleteShift } from '../staff/deleteShift';
import { reactivateStaffMember } from '../staff/reactivateStaffMember';
import { saveShift } from '../staff/saveShift';
import { saveStaffMember } from '../staff/saveStaffMember';
import { shiftsCollection } from '../staff/shift';
import { staffMembersCollection } from '../staff/staffMember';

export const garageCollections = {
  jobs: jobsCollection,
  quotes: quotesCollection,
  invoices: invoicesCollection,
  payments: paymentsCollection,
  savedServices: savedServicesCollection,
  inspections: inspectionsCollection,
  garageCustomers: garageCustomersCollection,
  garageVehicles: garageVehiclesCollection,
  staffMembers: staffMembersCollection,
  shifts: shiftsCollection,
  accessCodes: accessCodesCollection,
};

export const garageCommands = {
  updateBusiness,
  createWalkInJob,
  updateCustomerVehicle,
  updateJobDetails,
  changeJobPhotos,
  postJobUpdate,
  setWaitingForParts,
  assignMechanic,
  startWork,
  markJobReady,
  completeJob,
  cancelJob,
  reopenJob,
  createReworkJob,
  signInspection,
  sendQuote,
  sendSupplementaryQuote,
  withdrawQuote,
  approveQuote,
  declineQuote,
  sendInvoice,
  reissueInvoice,
  setEbmReceiptNumber,
  saveQuoteDraft,
  saveInvoiceDraft,
  saveService,
  deleteSavedService,
  recordJobPayment,
  confirmPayment,
  failPayment,
  reversePayment,
  saveStaffMember,
  deactivateStaffMember,
  reactivateStaffMember,
  saveShift,
  deleteShift,
  copyLastWeekShifts,
};

export const garageCallables = {
  createStaffInvite: {
    inputSchema: z.object({ staffId: idSchema }),
    outputSchema: issuedCodeSchema,
  },
  joinGarage: {
    inputSchema: z.object({ code: accessCodeTextSchema }),
    outputSchema: z.object({ businessName: z.string() }),
  },
  createClaimCode: {
    inputSchema: z.object({ garageVehicleId: idSchema }),
    outputSchema: issuedCodeSchema,
  },
  claimVehicle: { inputSchema: vehicleClaimInputSchema, outputSchema: vehicleClaimResultSchema },
};

export type GarageErrorCode =
  | 'job_cancelled'
  | 'job_transition_invalid'
  | 'job_already_started'
  | 'job_not_ready'
  | 'job_not_reopenable'
  | 'job_photo_limit'
  | 'job_update_limit'
  | 'rework_needs_completed_job'
  | 'inspection_already_signed'
  | 'customer_approval_required'
  | 'lines_empty'
  | 'total_too_large'
  | 'discount_too_large'
  | 'quote_revision_mismatch'
  | 'quote_already_answered'
  | 'quote_awaiting_answer'
  | 'invoice_exists'
  | 'invoice_already_void'
  | 'payment_reference_required'
  | 'payment_reference_used'
  | 'payment_not_pending'
  | 'payment_not_confirmed'
  | 'staff_inactive'
  | 'already_in_garage'
  | 'shift_empty'
  | 'shift_overlap'
  | 'no_shifts_to_copy'
  | 'account_already_linked'
  | 'access_code_invalid'
  | 'access_code_expired'
  | 'too_many_guesses';
