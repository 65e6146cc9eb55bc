import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Shift } from '../../../../domain/staff/shift';
import type { StaffMember } from '../../../../domain/staff/staffMember';
import { DAYS_PER_WEEK } from '../../../../domain/staff/weekDates';
import { AppText } from '../../../components/content/AppText';
import { CountBadge } from '../../../components/content/CountBadge';
import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { Column } from '../../../components/layout/Column';
import { createStyles } from '../../../components/theme/createStyles';
import { useTheme } from '../../../components/theme/ThemeContext';
import { sizes, spacing, type Tone } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { formatShiftHours } from '../formatShiftHours';
import { getStaffTone } from '../getStaffTone';

interface ShiftCellProps {
  member: StaffMember;
  date: string;
  shifts: Shift[];
  tone: Tone;
  onPress(): void;
}

/** Shows the day's first start and last end. A split day also shows its shift count. */
function ShiftCell({ member, date, shifts, tone, onPress }: ShiftCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const formatters = useFormatters();
  const times = [shifts[0]?.start, shifts.at(-1)?.end].filter(time => time !== undefined);
  const dayText = formatters.formatPattern(date, 'dddd D');

  return (
    <Touchable
      aria-label={joinDetails(
        member.name,
        dayText,
        formatShiftHours(formatters, shifts) || t('staff.dayOff'),
      )}
      onPress={onPress}
      style={styles.column}
    >
      <View
        style={[
          styles.cell,
          shifts.length > 0 ? { backgroundColor: tones[tone].fill } : styles.emptyCell,
        ]}
      >
        {times.map(time => (
          <AppText key={time} variant="badge" color={tone} maxFontSizeMultiplier={1.3}>
            {formatters.formatTime(time).replace(/:00$/, '')}
          </AppText>
        ))}
        {shifts.length === 0 && <Icon name="add" size={16} color="muted" />}
      </View>
      {shifts.length > 1 && <CountBadge count={shifts.length} />}
    </Touchable>
  );
}

interface ShiftGridProps {
  members: StaffMember[];
  dates: string[];
  today: string;
  shifts: Shift[];
  onSelect(member: StaffMember, date: string): void;
}

/** Seven cells of 48 dp fit a 360 dp screen with each name above its row. A narrower one scrolls. */
export function ShiftGrid({ members, dates, today, shifts, onSelect }: ShiftGridProps) {
  const styles = useStyles();
  const { formatPattern } = useFormatters();

  return (
    <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.grid}>
      <View aria-hidden style={styles.row}>
        {dates.map(date => (
          <Column key={date} flex={1} align="center">
            <AppText variant="tab" color={date === today ? 'brand' : 'muted'}>
              {formatPattern(date, 'ddd')}
            </AppText>
            <AppText
              variant={date === today ? 'subheading' : 'bodyStrong'}
              color={date === today ? 'brand' : 'text'}
            >
              {formatPattern(date, 'D')}
            </AppText>
          </Column>
        ))}
      </View>
      {members.map((member, memberIndex) => (
        <Column key={member.id} gap="xs">
          <AppText variant="label">{member.name}</AppText>
          <View style={styles.row}>
            {dates.map(date => (
              <ShiftCell
                key={date}
                member={member}
                date={date}
                shifts={shifts.filter(shift => shift.staffId === member.id && shift.date === date)}
                tone={getStaffTone(memberIndex)}
                onPress={() => onSelect(member, date)}
              />
            ))}
          </View>
        </Column>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: {
    flexGrow: 1,
    flexDirection: 'column',
    gap: spacing.md,
    width: DAYS_PER_WEEK * sizes.touchTarget + 2 * (spacing.gutter - spacing.md),
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  frame: {
    flexGrow: 0,
    marginHorizontal: -spacing.gutter,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  column: { flex: 1, paddingHorizontal: 2 },
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
  emptyCell: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
}));
