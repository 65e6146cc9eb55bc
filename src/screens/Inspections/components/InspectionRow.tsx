import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { ListRow } from '../../../components/layout/ListRow';
import { InspectionCountPills } from './InspectionCountPills';

/** Opens the job's signed report, or else its checklist. */
export function InspectionRow({ job: { id: jobId, inspectionSummary } }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="clipboard-outline"
      title={t('inspections.title')}
      subtitle={inspectionSummary ? null : t('inspections.notSigned')}
      onPress={() =>
        navigation.navigate(inspectionSummary ? 'InspectionReport' : 'InspectionEditor', { jobId })
      }
    >
      {inspectionSummary && <InspectionCountPills counts={inspectionSummary} />}
    </ListRow>
  );
}
