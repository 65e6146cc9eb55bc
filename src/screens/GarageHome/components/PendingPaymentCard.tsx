import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import type { Payment } from '../../../../domain/payments/payment';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

export function PendingPaymentCard({ payment, job }: { payment: Payment; job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatElapsedTime, formatNumber } = useFormatters();

  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
      <Row gap="sm" justify="space-between" canWrap>
        <PlateBadge plate={job.plate} />
        <Pill tone="warning" label={t('changes.confirmPayment')} />
      </Row>
      <Row>
        <Column flex={1}>
          <AppText variant="subheading" numberOfLines={2}>
            {job.description}
          </AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(t(`payments.methods.${payment.method}`), formatElapsedTime(payment.at))}
          </AppText>
        </Column>
        <AppText variant="subheading">{formatNumber(payment.amount)}</AppText>
      </Row>
    </Card>
  );
}
