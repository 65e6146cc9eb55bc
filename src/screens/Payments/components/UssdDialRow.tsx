import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/content/AppText';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { spacing } from '../../../constants/theme';
import { useDialer } from '../../../hooks/useDialer';

interface UssdDialRowProps {
  /** From buildUssdCode. */
  ussdCode: string;
  /** False for the payee, who shows the code to the payer. */
  canDial?: boolean;
}

/** The code is selectable text too, because iOS can refuse to dial USSD. */
export function UssdDialRow({ ussdCode, canDial = true }: UssdDialRowProps) {
  const { t } = useTranslation();
  const dialPhone = useDialer();

  return (
    <ListCard>
      <ListRow
        icon="keypad-outline"
        tone="warning"
        title={t(canDial ? 'payments.dialToPay' : 'payments.payerDials')}
        onPress={canDial ? () => dialPhone(ussdCode) : undefined}
      />
      <AppText selectable align="center" style={styles.code}>
        {ussdCode}
      </AppText>
    </ListCard>
  );
}

const styles = StyleSheet.create({ code: { paddingVertical: spacing.md } });
