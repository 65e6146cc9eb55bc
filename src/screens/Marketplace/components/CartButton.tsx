import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { spacing } from '../../../constants/theme';
import { useBuyerOrders } from '../../Orders/hooks/useBuyerOrders';

/** Opens the buyer's only cart, or the list when there are several. Renders nothing without a cart. */
export function CartButton({ retailerId }: { retailerId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const carts = useBuyerOrders('draft').filter(
    cart => !retailerId || cart.retailerId === retailerId,
  );
  const [firstCart] = carts;

  if (!firstCart) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Button
        icon="cart-outline"
        label={t('marketplace.viewCart', {
          count: carts.length,
          amount: carts.reduce((sum, cart) => sum + cart.total, 0),
        })}
        onPress={() =>
          carts.length > 1
            ? navigation.navigate('Purchases')
            : navigation.navigate('Order', { orderId: firstCart.id })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });
