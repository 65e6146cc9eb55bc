import { PDFDocument } from 'pdf-lib';
import { createLineItem } from '../../../../dev/client/factories';
import { findJobDebt } from '../../../../domain/reports/findJobDebt';
import {
  createGarageRecords,
  createInspectionItem,
  createOwnerAccount,
} from '../../../../tests/support/garageFixtures';
import { OWNER, PRICING } from '../../../../tests/support/jobFixtures';
import { createI18n } from '../../../i18n/createI18n';
import { createFormatters } from '../../../utils/createFormatters';
import { buildCsv } from '../../export/buildCsv';
import { buildPdf } from '../../export/buildPdf';
import { loadJobDebts } from '../loadJobDebts';
import { loadJobRecords } from '../loadJobRecords';
import { loadRevenueEntries } from '../loadRevenueEntries';
import { getInvoicePdf } from './billPdfs';
import { getReceiptPdf } from './getReceiptPdf';
import { loadInspectionPdf } from './loadInspectionPdf';
import { getDebtCsvRows, getRevenueCsvRows } from './reportCsvRows';

function createLocale(language) {
  const { t } = createI18n(language);
  return { t, ...createFormatters(language, t) };
}

const ENGLISH = createLocale('en');

/** Returns the owner's account with job "job": invoiced, inspected and paid 10,000 in cash. */
async function createBilledJob(invoiceOverrides = {}) {
  const records = await createGarageRecords('completed');
  const items = [createInspectionItem({ photoIds: ['missing.jpg'] })];
  await records.runCommand(OWNER, 'sendInvoice', {
    ...PRICING,
    jobId: 'job',
    invoiceId: 'a1b2c3',
    ...invoiceOverrides,
  });
  await records.runCommand(OWNER, 'recordJobPayment', {
    jobId: 'job',
    paymentId: 'cash',
    method: 'cash',
    amount: 10_000,
  });
  await records.runCommand(OWNER, 'signInspection', {
    jobId: 'job',
    inspectionId: 'inspection',
    items,
  });
  const account = await createOwnerAccount(records);
  account.device.isOnline.setValue(false);
  return { account, ...(await loadJobRecords(account.database, 'job')) };
}

describe('the invoice PDF', () => {
  it.each([
    'TIN 100000001',
    'TIN 200000002',
    'EBM receipt 17/42 NS',
    'This document is not the EBM receipt.',
    'INV-A1B2 (provisional)',
  ])('states %j', async expectedText => {
    const records = await createBilledJob({
      customerTin: '200000002',
      ebmReceiptNumber: '17/42 NS',
    });

    expect(JSON.stringify(getInvoicePdf(ENGLISH, records, records.invoice))).toContain(
      expectedText,
    );
  });

  it('continues over several pages', async () => {
    const records = await createBilledJob({
      lines: Array.from({ length: 40 }, () => createLineItem()),
    });

    const document = await PDFDocument.load(
      await buildPdf(getInvoicePdf(ENGLISH, records, records.invoice)),
    );

    expect(document.getPageCount()).toBeGreaterThan(1);
  });
});

it('prints the remaining balance on a receipt', async () => {
  const records = await createBilledJob();

  const { blocks } = getReceiptPdf(ENGLISH, records, records.payments[0]);

  expect(blocks.find(block => block.type === 'totals').rows).toContainEqual({
    label: 'Left to pay',
    value: '13,600',
  });
});

describe('the inspection PDF', () => {
  it('names checklist items in the chosen language', async () => {
    const { account, job, inspection } = await createBilledJob();

    expect(
      JSON.stringify(await loadInspectionPdf(createLocale('fr'), account, job, inspection)),
    ).toContain('Plaquettes avant');
  });

  it('says when a photo is unavailable offline', async () => {
    const { account, job, inspection } = await createBilledJob();

    expect(JSON.stringify(await loadInspectionPdf(ENGLISH, account, job, inspection))).toContain(
      'could not be included: 1',
    );
  });
});

it('lists a job completed without an invoice as a debt', async () => {
  const { database } = await createOwnerAccount(await createGarageRecords('completed'));

  expect(await loadJobDebts(database, 'garage')).toMatchObject([
    { dueAmount: 23_600, invoice: null },
  ]);
});

it('exports a debtor named =1+1 as text', async () => {
  const records = await createBilledJob();
  const debt = findJobDebt({ ...records, job: { ...records.job, customerName: '=1+1' } });

  expect(buildCsv(getDebtCsvRows(ENGLISH, [debt], debt.owedSince))).toContain(`"'=1+1"`);
});

it('exports a payment with its labour and parts shares', async () => {
  const { account, payments } = await createBilledJob();

  const rows = getRevenueCsvRows(ENGLISH, await loadRevenueEntries(account.database, payments));

  expect(rows[1].slice(0, 7)).toEqual(['2027-01-08', '10:00', 'Cash', null, 10_000, 5000, 5000]);
});
