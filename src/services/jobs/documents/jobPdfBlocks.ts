import type { Invoice } from '../../../../domain/billing/invoice';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import type { Job } from '../../../../domain/jobs/job';
import { joinDetails } from '../../../utils/joinDetails';
import type { PdfBlock } from '../../export/PdfContent';
import type { DocumentLocale } from './DocumentLocale';

export function removeBlankLines(lines: (string | null | undefined | false)[]): string[] {
  return lines.filter((line): line is string => Boolean(line));
}

/** The letterhead and footer of every document of a job. */
export function getJobPdfFrame(
  { t, formatReference }: DocumentLocale,
  job: Job,
  invoice?: Invoice | null,
) {
  return {
    issuer: {
      name: job.businessName,
      lines: removeBlankLines([
        job.businessLandmark,
        formatPhone(job.businessPhone),
        invoice?.businessTin && t('billing.tinValue', { tin: invoice.businessTin }),
      ]),
    },
    footer: joinDetails(job.businessName, formatReference('JOB', job), job.plate),
  };
}

/** An invoice prints the name and plate that it was issued with, even after a correction to the job. */
export function getJobPartiesBlock(
  { t, formatDistance, formatReference }: DocumentLocale,
  job: Job,
  invoice?: Invoice | null,
): PdfBlock {
  return {
    type: 'details',
    groups: [
      {
        title: t('customers.customer'),
        lines: removeBlankLines([
          (invoice ?? job).customerName,
          formatPhone(job.customerPhone),
          invoice?.customerTin && t('billing.tinValue', { tin: invoice.customerTin }),
        ]),
      },
      {
        title: t('customers.vehicle'),
        lines: removeBlankLines([
          (invoice ?? job).plate,
          job.vehicleName,
          job.odometerKm !== null && formatDistance(job.odometerKm),
        ]),
      },
      { title: t('jobs.job'), lines: [formatReference('JOB', job), job.description] },
    ],
  };
}

/** Returns one paragraph per text that is present. */
export function getParagraphBlocks(texts: (string | null | false)[], isMuted = false): PdfBlock[] {
  return removeBlankLines(texts).map(text => ({ type: 'paragraph', text, isMuted }));
}
