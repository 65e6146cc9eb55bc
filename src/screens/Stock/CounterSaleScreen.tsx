import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sumLineTotals } from '../../../domain/billing/calculateTotals';
import { LIMITS } from '../../../domain/limits';
import type { PaymentMethod } from '../../../domain/payments/payment';
import type { SaleLine } from '../../../domain/stock/counterSale';
import type { Part } from '../../../domain/stock/part';
import { Stat } from '../../components/content/Stat';
import { Button } from '../../components/controls/Button';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useNewId } from '../../hooks/useNewId';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { PaymentMethodControl } from '../Payments/components/PaymentMethodControl';
import { PartAvailabilityPill } from './components/PartAvailabilityPill';
import { PartPicker } from './components/PartPicker';
import { SaleLineEditor } from './components/SaleLineEditor';

interface SaleLinesProps {
  lines: SaleLine[];
  onChange(line: SaleLine): void;
}

function SaleLines({ lines, onChange }: SaleLinesProps) {
  return (
    <ListCard>
      {lines.map(line => (
        <SaleLineEditor key={line.partId} line={line} canEditPrice onChange={onChange}>
          <PartAvailabilityPill partId={line.partId} lines={lines} />
        </SaleLineEditor>
      ))}
    </ListCard>
  );
}

export function CounterSaleScreen({ route, navigation }: RouteProps<'CounterSale'>) {
  const { businessId } = route.params;
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { formatMoney } = useFormatters();
  const showToast = useToast();
  const { runAction, clearError, errorMessage } = useAction();
  const saleId = useNewId();
  const [lines, setLines] = useState<SaleLine[]>([]);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [isAddingPart, setIsAddingPart] = useState(false);
  const allowExit = useUnsavedChangesGuard(lines.length > 0 && !isAddingPart);
  // Going back from the picker returns to the sale.
  usePreventRemove(isAddingPart, () => setIsAddingPart(false));

  function saveLine(savedLine: SaleLine) {
    const linesByPartId = new Map([...lines, savedLine].map(line => [line.partId, line]));
    setLines([...linesByPartId.values()].filter(line => line.qty > 0));
    setIsAddingPart(false);
    clearError();
  }

  function addPart(part: Part) {
    const line = lines.find(({ partId }) => partId === part.id);
    saveLine(
      line
        ? { ...line, qty: line.qty + 1 }
        : { partId: part.id, name: part.name, qty: 1, unitPrice: part.price },
    );
  }

  async function submitSale() {
    await outbox.submitCommand('recordCounterSale', { saleId, businessId, lines, method });
    showToast(t('stock.sale.recordedToast'));
    allowExit();
    navigation.goBack();
  }

  if (lines.length === 0 || isAddingPart) {
    return (
      <Screen
        title={t('stock.sale.title')}
        subtitle={t('stock.sale.choosePart')}
        isScrollable={false}
        footer={
          isAddingPart && (
            <Button
              variant="secondary"
              label={t('stock.sale.backToSale')}
              onPress={() => setIsAddingPart(false)}
            />
          )
        }
      >
        <PartPicker businessId={businessId} onSelect={addPart} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('stock.sale.title')}
      errorMessage={errorMessage}
      footer={
        <Button
          label={t('stock.sale.submit', { amount: sumLineTotals(lines) })}
          onPress={() => runAction(submitSale)}
        />
      }
    >
      <SaleLines lines={lines} onChange={saveLine} />
      <Button
        variant="secondary"
        icon="add"
        label={t('stock.sale.addAnother')}
        isDisabled={lines.length >= LIMITS.lineCount}
        onPress={() => setIsAddingPart(true)}
      />
      <Card>
        <Stat
          size="display"
          label={joinDetails(t('orders.total'), t('orders.itemCount', { count: lines.length }))}
          value={formatMoney(sumLineTotals(lines))}
        />
      </Card>
      <FieldFrame label={t('stock.sale.paidBy')}>
        <PaymentMethodControl value={method} onChange={setMethod} />
      </FieldFrame>
    </Screen>
  );
}
