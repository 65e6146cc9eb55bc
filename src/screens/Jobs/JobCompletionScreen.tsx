import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { findExpectedTotal } from '../../../domain/billing/approvedPricing';
import { getWarrantyEndDate, warrantyMonthsSchema } from '../../../domain/jobs/warranty';
import { calculateBalance } from '../../../domain/payments/calculateBalance';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Banner } from '../../components/feedback/Banner';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { Row } from '../../components/layout/Row';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteProps } from '../../navigation/routes';
import type { JobRecords } from '../../services/jobs/loadJobRecords';
import { joinDetails } from '../../utils/joinDetails';
import { JobPhotos } from './components/JobPhotos';

const WARRANTY_MONTH_OPTIONS = [0, 1, 3, 6, 12, 24];

const formSchema = z.object({ warrantyMonths: warrantyMonthsSchema, countsAsService: z.boolean() });

function JobCompletionForm({
  records: { job, invoice, quotes, payments },
}: {
  records: JobRecords;
}) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { outbox } = useAccount();
  const photoAction = useAction();
  const form = useZodForm(formSchema, { warrantyMonths: 0, countsAsService: true });
  const warrantyMonths = useController({ control: form.control, name: 'warrantyMonths' }).field;
  const countsAsService = useController({ control: form.control, name: 'countsAsService' }).field;
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: values => outbox.submitCommand('completeJob', { ...values, jobId: job.id }),
    successMessage: t('jobs.events.completed'),
  });
  const warrantyEndsOn = getWarrantyEndDate(useCurrentTime(), warrantyMonths.value);
  const { dueAmount } = calculateBalance(findExpectedTotal(invoice, quotes) ?? 0, payments);

  return (
    <Screen
      title={t('jobs.handover')}
      subtitle={joinDetails(job.plate, job.customerName)}
      errorMessage={errorMessage ?? photoAction.errorMessage}
      footer={
        <Button icon="checkmark-circle" label={t('changes.completeJob')} onPress={submitForm} />
      }
    >
      {dueAmount > 0 && (
        <Banner
          tone="warning"
          icon="cash-outline"
          title={t('jobs.balanceOwing', { amount: dueAmount })}
          message={t('jobs.confirmations.completeJob.message')}
        />
      )}
      {invoice && dueAmount === 0 && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('jobs.paidInFull', { amount: invoice.total })}
        />
      )}
      <Card>
        <FieldFrame
          label={t('jobs.warranty')}
          hint={
            warrantyEndsOn
              ? t('jobs.warrantyUntil', { date: formatFullDate(warrantyEndsOn) })
              : undefined
          }
        >
          <Row gap="xs" canWrap>
            {WARRANTY_MONTH_OPTIONS.map(count => (
              <Chip
                key={count}
                role="radio"
                label={count === 0 ? t('jobs.noWarranty') : t('jobs.monthCount', { count })}
                isSelected={count === warrantyMonths.value}
                onPress={() => warrantyMonths.onChange(count)}
              />
            ))}
          </Row>
        </FieldFrame>
      </Card>
      <ListCard>
        <SwitchRow
          title={t('jobs.countsAsService')}
          subtitle={t('jobs.countsAsServiceHint')}
          isOn={countsAsService.value}
          onChange={countsAsService.onChange}
        />
      </ListCard>
      <Card>
        <JobPhotos job={job} field="handoverPhotoIds" runAction={photoAction.runAction} />
      </Card>
    </Screen>
  );
}

export function JobCompletionScreen({ route }: RouteProps<'JobCompletion'>) {
  const { t } = useTranslation();
  const query = useJobDetails(route.params.jobId);
  return (
    <QueryScreen title={t('jobs.handover')} query={query}>
      {records => <JobCompletionForm records={records} />}
    </QueryScreen>
  );
}
