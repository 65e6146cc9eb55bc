import { useTranslation } from 'react-i18next';
import type { OpeningHours } from '../../../../domain/business/business';
import { MS_PER_DAY, toKigaliMoment } from '../../../../domain/time/kigaliTime';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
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
  const getVariant = (dayIndex: number) => (dayIndex === todayIndex ? 'subheading' : 'body');

  return (
    <Card>
      {openingHours.map((hours, dayIndex) => {
        const dayStart = weekStart + dayIndex * MS_PER_DAY;
        const variant = getVariant(dayIndex);
        return (
          <Row key={dayIndex} justify="space-between">
            <AppText variant={variant}>{capitalizeText(formatPattern(dayStart, 'dddd'))}</AppText>
            <AppText variant={variant} color={hours ? 'text' : 'muted'}>
              {hours ? formatDayHours(hours) : t('finder.closed')}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}
