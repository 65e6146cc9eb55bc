import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateLineTotal } from '../../../../domain/billing/calculateTotals';
import { LIMITS } from '../../../../domain/limits';
import type { SaleLine } from '../../../../domain/stock/counterSale';
import { Stepper } from '../../../components/controls/Stepper';
import { Column } from '../../../components/layout/Column';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { SaleLineSheet } from './SaleLineSheet';

interface SaleLineEditorProps<Line extends SaleLine> {
  line: Line;
  canEditPrice?: boolean;
  /** qty is 0 when the user removes the line. */
  onChange(line: Line): void;
  /** A pill beside the stepper. */
  children?: ReactNode;
}

/** A line of a cart or a counter sale. Pressing it opens a sheet for typing the quantity. */
export function SaleLineEditor<Line extends SaleLine>({
  line,
  canEditPrice = false,
  onChange,
  children,
}: SaleLineEditorProps<Line>) {
  const { formatNumber } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);

  function saveChanges(changes: Pick<SaleLine, 'qty' | 'unitPrice'>) {
    setIsEditing(false);
    onChange({ ...line, ...changes });
  }

  return (
    <View style={styles.line}>
      <ListRow
        title={line.name}
        subtitle={`${formatNumber(line.qty)} × ${formatNumber(line.unitPrice)}`}
        value={formatNumber(calculateLineTotal(line))}
        onPress={() => setIsEditing(true)}
      />
      <Row>
        <Column flex={1} align="flex-start">
          {children}
        </Column>
        <Stepper
          name={line.name}
          valueText={formatNumber(line.qty)}
          canDecrement
          onStep={delta => onChange({ ...line, qty: Math.min(LIMITS.quantity, line.qty + delta) })}
        />
      </Row>
      {isEditing && (
        <SaleLineSheet
          line={line}
          canEditPrice={canEditPrice}
          onSave={saveChanges}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingBottom: spacing.sm } });
