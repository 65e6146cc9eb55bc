import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateLineTotal } from '../../../../domain/billing/calculateTotals';
import type { LineItem } from '../../../../domain/billing/pricing';
import { LIMITS } from '../../../../domain/limits';
import { AppText } from '../../../components/content/AppText';
import { Stepper } from '../../../components/controls/Stepper';
import { Column } from '../../../components/layout/Column';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatLinePrice } from '../../../services/jobs/documents/billText';
import { PartAvailabilityPill } from '../../Stock/components/PartAvailabilityPill';

interface LineItemsSectionProps {
  kind: LineItem['kind'];
  lines: LineItem[];
  onAdd(): void;
  onEdit(line: LineItem): void;
  onChange(line: LineItem): void;
}

export function LineItemsSection({ kind, lines, onAdd, onEdit, onChange }: LineItemsSectionProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatNumber, formatQuantity } = formatters;

  function stepQuantity(line: LineItem, delta: number) {
    onChange({ ...line, qty: Math.min(LIMITS.quantity, Number((line.qty + delta).toFixed(2))) });
  }

  return (
    <>
      <SectionTitle
        title={t(`billing.sections.${kind}`)}
        action={{ icon: 'add', label: t(`billing.addLine.${kind}`), onPress: onAdd }}
      />
      <ListCard>
        {lines.length === 0 && (
          <AppText color="muted" style={styles.emptyText}>
            {t(`billing.noLines.${kind}`)}
          </AppText>
        )}
        {lines.map(line => (
          <View key={line.id}>
            <ListRow
              title={line.description}
              subtitle={formatLinePrice(formatters, line)}
              value={formatNumber(calculateLineTotal(line))}
              onPress={() => onEdit(line)}
            />
            {kind === 'part' && (
              <View style={styles.stepper}>
                <Column flex={1} align="flex-start">
                  {line.partId && <PartAvailabilityPill partId={line.partId} lines={lines} />}
                </Column>
                <Stepper
                  name={line.description}
                  valueText={formatQuantity(line.qty)}
                  canDecrement={line.qty > 1}
                  onStep={delta => stepQuantity(line, delta)}
                />
              </View>
            )}
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingVertical: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm },
});
