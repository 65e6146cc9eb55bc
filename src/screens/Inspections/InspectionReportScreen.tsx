import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { findUnquotedFailedItems } from '../../../domain/inspections/failedItemLines';
import {
  countInspectionResults,
  groupItemsByResult,
  type Inspection,
} from '../../../domain/inspections/inspection';
import { isOpenJobStatus } from '../../../domain/jobs/jobStatus';
import { AppText } from '../../components/content/AppText';
import { Icon } from '../../components/content/Icon';
import { IconCircle } from '../../components/content/IconCircle';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Row';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { INSPECTION_RESULT_TONES } from '../../constants/statusTones';
import { useFormatters } from '../../hooks/useFormatters';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useJobViewer } from '../../hooks/useJobViewer';
import type { RouteProps } from '../../navigation/routes';
import { getInspectionItemLabel } from '../../services/jobs/documents/getInspectionItemLabel';
import type { JobRecords } from '../../services/jobs/loadJobRecords';
import { joinDetails } from '../../utils/joinDetails';
import { PendingSyncLabel } from '../Common/PendingSyncLabel';
import { PhotoStrip } from '../Common/photos/PhotoStrip';
import { ShareDocumentButton } from '../Jobs/components/ShareDocumentButton';
import { InspectionCountPills } from './components/InspectionCountPills';
import { INSPECTION_RESULT_ICONS } from './resultIcons';

function InspectionReport({
  records,
  inspection,
}: {
  records: JobRecords;
  inspection: Inspection;
}) {
  const { job, quote, invoice } = records;
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<'InspectionReport'>['navigation']>();
  const { formatDateTime } = useFormatters();
  const groups = groupItemsByResult(inspection.items);
  const worstResult = groups[0]?.result ?? 'ok';
  const canQuoteFailures =
    useJobViewer(job) === 'owner' &&
    isOpenJobStatus(job.status) &&
    !invoice &&
    findUnquotedFailedItems(inspection.items, [...job.workLines, ...(quote?.lines ?? [])]).length >
      0;

  return (
    <Screen
      title={t('inspections.title')}
      subtitle={joinDetails(job.plate, job.businessName)}
      actions={
        <ShareDocumentButton
          records={records}
          documents={[{ kind: 'inspection', record: inspection }]}
        />
      }
      footer={
        canQuoteFailures && (
          <Button
            label={t('inspections.quoteFailures')}
            onPress={() => navigation.replace('QuoteEditor', { jobId: job.id })}
          />
        )
      }
    >
      <Card>
        <Row>
          <IconCircle
            icon={INSPECTION_RESULT_ICONS[worstResult]}
            tone={INSPECTION_RESULT_TONES[worstResult]}
            size="large"
          />
          <Column flex={1}>
            <AppText variant="heading">{t(`inspections.verdicts.${worstResult}`)}</AppText>
            <AppText variant="caption" color="muted">
              {t('inspections.signedBy', { name: inspection.signedByName })}
            </AppText>
            <AppText variant="caption" color="muted">
              {formatDateTime(inspection.at)}
            </AppText>
            <PendingSyncLabel recordId={inspection.id} />
          </Column>
        </Row>
        <InspectionCountPills counts={countInspectionResults(inspection.items)} />
      </Card>
      {groups.map(({ result, items }) => (
        <Fragment key={result}>
          <SectionTitle title={t(`inspections.groups.${result}`)} />
          <ListCard>
            {items.map(item => (
              <ListRow
                key={item.id}
                leading={
                  <Icon
                    name={INSPECTION_RESULT_ICONS[result]}
                    size={24}
                    color={INSPECTION_RESULT_TONES[result]}
                  />
                }
                title={getInspectionItemLabel(t, item)}
                subtitle={item.note}
              >
                {item.photoIds.length > 0 && <PhotoStrip photoIds={item.photoIds} />}
              </ListRow>
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}

export function InspectionReportScreen({ route }: RouteProps<'InspectionReport'>) {
  const { t } = useTranslation();
  const { data: records, error, refetch, isFetching } = useJobDetails(route.params.jobId);
  const missingData = isFetching || error ? undefined : null;
  const data = records?.inspection ? { records, inspection: records.inspection } : missingData;

  return (
    <QueryScreen title={t('inspections.title')} query={{ data, error, refetch }}>
      {props => <InspectionReport {...props} />}
    </QueryScreen>
  );
}
