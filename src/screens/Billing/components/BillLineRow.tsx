import { AppText } from '../../../components/content/AppText';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';

interface BillLineRowProps {
  title: string;
  detail: string;
  amountText: string;
}

export function BillLineRow({ title, detail, amountText }: BillLineRowProps) {
  return (
    <Row>
      <Column flex={1}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      </Column>
      <AppText variant="bodyStrong">{amountText}</AppText>
    </Row>
  );
}
