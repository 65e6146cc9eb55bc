import { memo } from 'react';
import { View } from 'react-native';
import { Row } from '../layout/Row';
import { AppText } from './AppText';

interface AmountRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export const AmountRow = memo(function AmountRowContent({ label, value, isTotal }: AmountRowProps) {
  const variant = isTotal ? 'heading' : 'body';
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Row justify="space-between" canWrap>
        <AppText variant={variant}>{label}</AppText>
        <AppText variant={variant}>{value}</AppText>
      </Row>
    </View>
  );
});
