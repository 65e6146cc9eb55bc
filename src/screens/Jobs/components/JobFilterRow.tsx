import type { TFunction } from 'i18next';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import { JOB_STATUSES } from '../../../../domain/jobs/jobStatus';
import { Chip } from '../../../components/controls/Chip';
import type { Option } from '../../../components/controls/Option';
import { ScrollRow } from '../../../components/layout/ScrollRow';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { joinDetails } from '../../../utils/joinDetails';
import {
  ANY_MECHANIC,
  filterJobsByMechanic,
  filterJobsByStatus,
  isOpenJobFilter,
  NO_MECHANIC,
  type JobFilter,
  type MechanicFilter,
} from '../filterJobs';

const STATUS_FILTERS: JobFilter[] = ['open', ...JOB_STATUSES];

interface JobFilterRowProps {
  /** Newest first. */
  jobs: Job[];
  /** When false, jobs lacks older closed jobs, so a closed status shows no count. */
  hasAllJobs: boolean;
  statusFilter: JobFilter;
  mechanicFilter: MechanicFilter;
  onChange(filters: { filter?: JobFilter; mechanicFilter?: MechanicFilter }): void;
}

/** The names come from the jobs, because a mechanic cannot read colleagues' staff records. */
function getMechanicOptions(t: TFunction, jobs: Job[]): Option<MechanicFilter>[] {
  const labelsByValue = new Map<MechanicFilter, string>([
    [ANY_MECHANIC, t('jobs.everyone')],
    [NO_MECHANIC, t('jobs.unassigned')],
  ]);
  for (const { mechanicId, mechanicName } of jobs) {
    if (mechanicId && mechanicName && !labelsByValue.has(mechanicId)) {
      labelsByValue.set(mechanicId, mechanicName);
    }
  }
  return [...labelsByValue].map(([value, label]) => ({ value, label }));
}

export const JobFilterRow = memo(function JobFilterRowContent({
  jobs,
  hasAllJobs,
  statusFilter,
  mechanicFilter,
  onChange,
}: JobFilterRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mechanicOptions = useMemo(() => getMechanicOptions(t, jobs), [t, jobs]);
  const mechanicJobs = filterJobsByMechanic(jobs, mechanicFilter);

  return (
    <>
      <ScrollRow>
        <Chip
          icon="people-outline"
          label={
            mechanicOptions.find(({ value }) => value === mechanicFilter)?.label ??
            t('account.roles.mechanic')
          }
          isSelected={mechanicFilter !== ANY_MECHANIC}
          onPress={() => setIsSheetOpen(true)}
        />
        {STATUS_FILTERS.map(filter => (
          <Chip
            key={filter}
            role="radio"
            label={joinDetails(
              t(filter === 'open' ? 'jobs.open' : `jobs.statuses.${filter}`),
              (hasAllJobs || isOpenJobFilter(filter)) &&
                String(filterJobsByStatus(mechanicJobs, filter).length),
            )}
            isSelected={filter === statusFilter}
            onPress={() => onChange({ filter })}
          />
        ))}
      </ScrollRow>
      {isSheetOpen && (
        <OptionSheet
          title={t('account.roles.mechanic')}
          options={mechanicOptions}
          value={mechanicFilter}
          onChange={value => onChange({ mechanicFilter: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
