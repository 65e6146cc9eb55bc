import { useTranslation } from 'react-i18next';
import type { OpeningHours } from '../../../../domain/business/business';
import { groupOpeningHours } from '../../../../domain/finder/groupOpeningHours';
import { MS_PER_DAY, toKigaliMoment } from '../../../../domain/time/kigaliTime';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { capitalizeText } from '../../Business/capitalizeText';
import { formatDayHours } from '../../Business/formatDayHours';

export function OpeningHoursCard({ openingHours }: { openingHours: OpeningHours }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const currentTime = useCurrentTime();
  const weekStart = toKigaliMoment(currentTime).startOf('isoWeek').valueOf();
  const todayIndex = toKigaliMoment(currentTime).isoWeekday() - 1;
  const formatWeekday = (dayIndex: number) =>
    capitalizeText(formatPattern(weekStart + dayIndex * MS_PER_DAY, 'dddd'));
  const getVariant = (firstDayIndex: number, lastDayIndex: number) =>
    firstDayIndex <= todayIndex && todayIndex <= lastDayIndex ? 'subheading' : 'body';

  return (
    <Card>
      {groupOpeningHours(openingHours).map(({ firstDayIndex, lastDayIndex, hours }) => {
        const variant = getVariant(firstDayIndex, lastDayIndex);
        return (
          <Row key={firstDayIndex}>
            <Column flex={1}>
              <AppText variant={variant}>
                {[...new Set([firstDayIndex, lastDayIndex])].map(formatWeekday).join(' – ')}
              </AppText>
            </Column>
            <AppText variant={variant} color={hours ? 'text' : 'muted'}>
              {hours ? formatDayHours(hours) : t('finder.closed')}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}
