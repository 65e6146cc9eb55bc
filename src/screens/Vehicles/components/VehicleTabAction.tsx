import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { FuelEntrySheet } from '../../Fuel/components/FuelEntrySheet';
import { getFuelEntryKind } from '../../Fuel/getFuelEntryKind';
import { ProblemReportSheet } from '../../Health/components/ProblemReportSheet';
import { ServiceRecordSheet } from '../../History/components/ServiceRecordSheet';
import type { VehicleTab, VehicleTabProps } from '../VehicleDetailScreen';

/** The pinned button of a vehicle's tab, and the form that it opens. */
export function VehicleTabAction({ overview, tab }: VehicleTabProps & { tab: VehicleTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isFormOpen, setIsFormOpen] = useState(false);

  if (tab === 'documents') {
    return (
      <Button
        icon="add"
        label={t('documents.add')}
        onPress={() => navigation.navigate('DocumentForm', { vehicleId: overview.id })}
      />
    );
  }
  const { label, EntrySheet } = {
    history: { label: t('history.addService'), EntrySheet: ServiceRecordSheet },
    fuel: {
      label: t(`fuel.${getFuelEntryKind(overview.fuelLog)}.add`),
      EntrySheet: FuelEntrySheet,
    },
    health: { label: t('health.reportProblem'), EntrySheet: ProblemReportSheet },
  }[tab];

  return (
    <>
      {/* On the health tab, each alert has the primary action. */}
      <Button
        variant={tab === 'health' ? 'secondary' : 'primary'}
        icon="add"
        label={label}
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && <EntrySheet overview={overview} onClose={() => setIsFormOpen(false)} />}
    </>
  );
}

export interface VehicleSheetProps extends VehicleTabProps {
  onClose(): void;
}
