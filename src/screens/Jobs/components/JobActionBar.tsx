import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobAction } from '../../../../domain/jobs/getNextJobAction';
import { calculateBalance } from '../../../../domain/payments/calculateBalance';
import type { Payment } from '../../../../domain/payments/payment';
import { Button, type LabelledAction } from '../../../components/controls/Button';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import type { JobDetails } from '../../../hooks/useJobDetails';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { QuoteAnswerButtons } from '../../Billing/components/QuoteAnswerButtons';
import { PaymentReviewSheet } from '../../Payments/components/PaymentReviewSheet';

interface JobActionBarProps {
  action: JobAction;
  details: JobDetails;
  runAction: RunAction;
}

/** The viewer's one next action on a job. */
export function JobActionBar({ action, details, runAction }: JobActionBarProps) {
  const { job, quote, invoice, payments } = details;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const isCustomer = useJobViewer(job) === 'customer';
  const [reviewedPayment, setReviewedPayment] = useState<Payment>();
  const jobId = job.id;

  function getButtonProps(singleAction: Exclude<JobAction, 'answerQuote'>): LabelledAction {
    switch (singleAction) {
      case 'inspectVehicle':
        return {
          label: t('jobs.actions.inspectVehicle'),
          onPress: () => navigation.navigate('InspectionEditor', { jobId }),
        };
      case 'writeQuote':
      case 'reviseQuote':
        return {
          label: t(`jobs.actions.${singleAction}`),
          onPress: () => navigation.navigate('QuoteEditor', { jobId }),
        };
      case 'writeInvoice':
        return {
          label: t('jobs.actions.writeInvoice'),
          onPress: () => navigation.navigate('InvoiceEditor', { jobId }),
        };
      case 'reviewPayment':
        return {
          label: t('payments.review'),
          onPress: () => setReviewedPayment(payments.find(payment => payment.status === 'pending')),
        };
      case 'recordPayment': {
        const { payableAmount } = calculateBalance(invoice?.total ?? 0, payments);
        return {
          label: isCustomer
            ? t('payments.payAmount', { amount: payableAmount })
            : t('payments.takePayment'),
          onPress: () => navigation.navigate('JobPayment', { jobId }),
        };
      }
      case 'completeJob':
        return {
          label: t('changes.completeJob'),
          onPress: () => navigation.navigate('JobCompletion', { jobId }),
        };
      case 'startWork':
      case 'markJobReady':
        return {
          label: t(`changes.${singleAction}`),
          onPress: () => runAction(() => outbox.submitCommand(singleAction, { jobId })),
        };
    }
  }

  if (action === 'answerQuote') {
    return quote && <QuoteAnswerButtons quote={quote} runAction={runAction} />;
  }
  // One Button serves every action, so the second tap of a double tap cannot take the next step.
  return (
    <>
      <Button
        variant={action === 'reviseQuote' && quote?.status === 'sent' ? 'secondary' : 'primary'}
        {...getButtonProps(action)}
      />
      {reviewedPayment && (
        <PaymentReviewSheet
          payment={reviewedPayment}
          onClose={() => setReviewedPayment(undefined)}
        />
      )}
    </>
  );
}
