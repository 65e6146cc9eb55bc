import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReportPeriod, type ReportPeriod } from '../../../../domain/reports/reportPeriod';
import { calculatePerformance } from '../../../../domain/staff/calculatePerformance';
import type { StaffMember } from '../../../../domain/staff/staffMember';
import { AppText } from '../../../components/content/AppText';
import { Avatar } from '../../../components/content/Avatar';
import { Icon } from '../../../components/content/Icon';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { joinDetails } from '../../../utils/joinDetails';
import { getStaffTone } from '../getStaffTone';
import { usePeriodJobs } from '../hooks/usePeriodJobs';
import { PerformanceTiles } from './PerformanceTiles';

const RANGES = ['thisMonth', 'lastMonth', 'allTime'] as const;
type PerformanceRange = (typeof RANGES)[number];

function getRangePeriod(range: PerformanceRange, currentTime: number): ReportPeriod {
  return range === 'allTime'
    ? { start: 0, end: Infinity }
    : getReportPeriod('month', currentTime, range === 'lastMonth' ? -1 : 0);
}

export function PerformanceSection({
  businessId,
  members,
}: {
  businessId: string;
  members: StaffMember[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [range, setRange] = useState<PerformanceRange>('thisMonth');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const period = getRangePeriod(range, useCurrentTime());
  const jobsQuery = usePeriodJobs(businessId, period);

  return (
    <>
      <SectionTitle
        title={t('staff.performance')}
        action={{
          icon: 'chevron-down',
          label: t(`staff.ranges.${range}`),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <QueryBoundary query={jobsQuery}>
        {jobs =>
          members.map((member, memberIndex) => (
            <Card
              key={member.id}
              onPress={() => navigation.navigate('StaffMember', { staffId: member.id })}
            >
              <Row>
                <Avatar name={member.name} tone={getStaffTone(memberIndex)} />
                <Column flex={1}>
                  <AppText variant="bodyStrong">{member.name}</AppText>
                  <AppText variant="caption" color="muted">
                    {joinDetails(
                      member.title,
                      t(member.profileId ? 'staff.hasApp' : 'staff.hasNoApp'),
                    )}
                  </AppText>
                </Column>
                <Icon name="chevron-forward" color="muted" />
              </Row>
              <PerformanceTiles performance={calculatePerformance(jobs, member.id, period)} />
            </Card>
          ))
        }
      </QueryBoundary>
      {isSheetOpen && (
        <OptionSheet<PerformanceRange>
          title={t('staff.performance')}
          options={RANGES.map(value => ({ value, label: t(`staff.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
