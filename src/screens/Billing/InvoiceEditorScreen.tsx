import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getApprovedPricing } from '../../../domain/billing/approvedPricing';
import { invoiceInputSchema } from '../../../domain/billing/createInvoice';
import { Skeleton } from '../../components/feedback/Skeleton';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useNewId } from '../../hooks/useNewId';
import type { RouteProps } from '../../navigation/routes';
import type { JobRecords } from '../../services/jobs/loadJobRecords';
import { useCustomerVehicle } from '../Customers/hooks/useCustomerVehicles';
import { PricingEditor } from './components/PricingEditor';
import type { BillValues } from './hooks/useBillForm';

/** Starts from the draft or the approved quotes, or from the issued invoice that it will void. */
function InvoiceEditor({ records }: { records: JobRecords }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const invoiceId = useNewId();
  const [{ job, quotes, invoice: voidedInvoice, invoiceDraft }] = useState(records);
  const customerQuery = useCustomerVehicle(job.garageVehicleId);

  const buildInput = (values: BillValues) =>
    invoiceInputSchema.parse({ ...values, jobId: job.id, invoiceId });

  function submitInvoice(values: BillValues) {
    const input = buildInput(values);
    return voidedInvoice
      ? outbox.submitCommand('reissueInvoice', {
          ...input,
          voidedInvoiceId: voidedInvoice.id,
          voidReason: values.voidReason,
        })
      : outbox.submitCommand('sendInvoice', input);
  }

  if (customerQuery.isPending) {
    return (
      <Screen title={t('billing.invoice')}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <PricingEditor
      kind={voidedInvoice ? 'reissue' : 'invoice'}
      records={records}
      initialValues={
        voidedInvoice ??
        invoiceDraft ?? {
          ...getApprovedPricing(quotes),
          customerTin: customerQuery.data?.customer.tin,
        }
      }
      onSubmit={submitInvoice}
      onSaveDraft={
        voidedInvoice
          ? undefined
          : values => outbox.submitCommand('saveInvoiceDraft', buildInput(values))
      }
    />
  );
}

export function InvoiceEditorScreen({ route }: RouteProps<'InvoiceEditor'>) {
  const { t } = useTranslation();
  const query = useJobDetails(route.params.jobId);
  return (
    <QueryScreen title={t('billing.invoice')} query={query}>
      {records => <InvoiceEditor records={records} />}
    </QueryScreen>
  );
}
