import { useTranslation } from 'react-i18next';
import {
  INSPECTION_RESULTS,
  type InspectionCounts,
} from '../../../../domain/inspections/inspection';
import { Pill } from '../../../components/content/Pill';
import { Row } from '../../../components/layout/Row';
import { INSPECTION_RESULT_TONES } from '../../../constants/statusTones';

export function InspectionCountPills({ counts }: { counts: InspectionCounts }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" canWrap>
      {INSPECTION_RESULTS.filter(result => counts[`${result}Count`] > 0).map(result => (
        <Pill
          key={result}
          tone={INSPECTION_RESULT_TONES[result]}
          label={t(`inspections.counts.${result}`, { value: counts[`${result}Count`] })}
        />
      ))}
    </Row>
  );
}
