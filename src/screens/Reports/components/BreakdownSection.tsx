import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../../components/content/AmountRow';
import { ProgressBar } from '../../../components/content/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { sortDescending } from '../../../utils/sortDescending';

interface BreakdownSectionProps {
  title: string;
  rows: { label: string; amount: number }[];
  /** The sum of the amounts; greater than 0. */
  total: number;
}

export function BreakdownSection({ title, rows, total }: BreakdownSectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {sortDescending(
          rows.filter(row => row.amount > 0),
          row => row.amount,
        ).map(({ label, amount }) => (
          <Column key={label} gap="xs">
            <AmountRow
              label={joinDetails(
                label,
                t('reports.percentage', { value: Math.round((100 * amount) / total) }),
              )}
              value={formatNumber(amount)}
            />
            <ProgressBar fraction={amount / total} accessibilityLabel={label} />
          </Column>
        ))}
      </Card>
    </>
  );
}
