import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stat } from '../../../components/content/Stat';
import { Touchable } from '../../../components/controls/Touchable';
import { Row } from '../../../components/layout/Row';
import { sizes } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';

interface IncomeFiguresProps {
  incomeLabel: string;
  incomeAmount: number;
  unpaidAmount: number;
  onPressIncome(): void;
  onPressUnpaid(): void;
}

/** The two amounts at the top of a business's Home. */
export function IncomeFigures({
  incomeLabel,
  incomeAmount,
  unpaidAmount,
  onPressIncome,
  onPressUnpaid,
}: IncomeFiguresProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <Row gap="sm" justify="space-between" align="flex-end" canWrap>
      <Touchable style={styles.figure} onPress={onPressIncome}>
        <Stat size="title" label={incomeLabel} value={formatMoney(incomeAmount)} />
      </Touchable>
      {unpaidAmount > 0 && (
        <Touchable style={styles.figure} onPress={onPressUnpaid}>
          <Stat label={t('payments.unpaid')} value={formatMoney(unpaidAmount)} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
});
