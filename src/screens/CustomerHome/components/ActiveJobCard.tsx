import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getNextJobAction } from '../../../../domain/jobs/getNextJobAction';
import { getLastEventTime } from '../../../../domain/jobs/job';
import { JOB_STEPS } from '../../../../domain/jobs/jobStatus';
import { calculateBalance } from '../../../../domain/payments/calculateBalance';
import { AppText } from '../../../components/content/AppText';
import { Stat } from '../../../components/content/Stat';
import { StepProgress } from '../../../components/content/StepProgress';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import type { JobDetails } from '../../../hooks/useJobDetails';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { JobStatusPill } from '../../Jobs/components/JobStatusPill';

export function ActiveJobCard({ details }: { details: JobDetails }) {
  const { job, quote, invoice, payments } = details;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatElapsedTime, formatMoney } = useFormatters();
  const nextAction = getNextJobAction('customer', job, details);
  const openJob = () => navigation.navigate('JobDetail', { jobId: job.id });

  return (
    <Card>
      <Touchable onPress={openJob}>
        <Column gap="md">
          <Column gap="xs">
            <Row align="flex-start">
              <Column flex={1}>
                <AppText variant="subheading" numberOfLines={2}>
                  {job.description}
                </AppText>
              </Column>
              <JobStatusPill status={job.status} />
            </Row>
            <AppText variant="caption" color="muted">
              {joinDetails(job.businessName, formatElapsedTime(getLastEventTime(job)))}
            </AppText>
            <PendingSyncLabel recordId={job.id} />
          </Column>
          <StepProgress
            completedCount={JOB_STEPS.findIndex(step => step === job.status) + 1}
            stepCount={JOB_STEPS.length}
          />
        </Column>
      </Touchable>
      {nextAction === 'answerQuote' && quote && (
        <Row justify="space-between" canWrap>
          <Stat label={t('billing.quoteTotal')} value={formatMoney(quote.total)} />
          <Button label={t('billing.reviewQuote')} onPress={openJob} />
        </Row>
      )}
      {nextAction === 'recordPayment' && invoice && (
        <Row justify="space-between" canWrap>
          <Stat
            label={t('payments.leftToPay')}
            value={formatMoney(calculateBalance(invoice.total, payments).payableAmount)}
          />
          <Button
            label={t('payments.payInvoice')}
            onPress={() => navigation.navigate('JobPayment', { jobId: job.id })}
          />
        </Row>
      )}
    </Card>
  );
}
