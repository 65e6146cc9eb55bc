import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../../domain/account/profile';
import type { HealthAlert } from '../../../../domain/health/deriveHealthAlerts';
import type { AlertFields } from '../../../../domain/health/storedAlert';
import { CardHeading } from '../../../components/content/CardHeading';
import { Button } from '../../../components/controls/Button';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { Card } from '../../../components/layout/Card';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { CodeAdviceRow } from '../../Obd/components/CodeAdviceRow';
import { describeTroubleCode } from '../../Obd/describeTroubleCode';
import { describeHealthAlert } from '../describeHealthAlert';
import { useAlertServiceRequest } from '../hooks/useAlertServiceRequest';

/** ServiceStatusCard shows a due service. */
type ListedAlert = Exclude<HealthAlert, { kind: 'service_due' }>;

function StoredAlertActions({ record, description }: { record: AlertFields; description: string }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const startServiceRequest = useAlertServiceRequest();

  async function resolveAlert() {
    const isConfirmed = await requestConfirmation({
      title: t('health.resolveTitle'),
      message: t('health.resolveMessage'),
      confirmLabel: t('health.confirmResolve'),
      confirmVariant: 'primary',
    });
    if (isConfirmed) {
      await outbox.saveRecord('healthAlerts', { ...record, resolved: true });
    }
  }

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <ButtonPair
        secondary={{ label: t('health.resolve'), onPress: () => runAction(resolveAlert) }}
        primary={{
          label: t('changes.requestService'),
          onPress: () => runAction(() => startServiceRequest(record, description)),
        }}
      />
    </>
  );
}

function AlertActions({ alert, title }: { alert: ListedAlert; title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (alert.kind === 'document_expiry') {
    const documentId = alert.document.id;
    return (
      <Button
        variant="secondary"
        label={t('documents.renew')}
        onPress={() => navigation.navigate('DocumentForm', { documentId, isRenewal: true })}
      />
    );
  }
  if (alert.openJob) {
    const jobId = alert.openJob.id;
    return (
      <Button
        variant="secondary"
        label={t('health.viewJob')}
        onPress={() => navigation.navigate('JobDetail', { jobId })}
      />
    );
  }
  return <StoredAlertActions key={alert.id} record={alert.record} description={title} />;
}

export function HealthAlertCard({ alert }: { alert: ListedAlert }) {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  const { formatDay } = useFormatters();
  const { icon, tone, title } = describeHealthAlert(t, language, alert);
  const code = 'record' in alert ? alert.record.code : null;
  const subtitle =
    'record' in alert
      ? joinDetails(
          t(`health.kinds.${alert.kind}`),
          formatDay(alert.record.createdAt),
          alert.openJob?.businessName,
        )
      : undefined;

  return (
    <Card>
      <CardHeading icon={icon} tone={tone} title={title} subtitle={subtitle}>
        <PendingSyncLabel recordId={alert.id} />
      </CardHeading>
      {code !== null && <CodeAdviceRow advice={describeTroubleCode(t, language, code).advice} />}
      <AlertActions alert={alert} title={title} />
    </Card>
  );
}
