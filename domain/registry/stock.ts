import { listingsCollection } from '../marketplace/listing';
import { acceptOrder } from '../orders/acceptOrder';
import { cancelOrder } from '../orders/cancelOrder';
import { completeOrder } from '../orders/completeOrder';
import { ordersCollection } from '../orders/order';
import { packOrder } from '../orders/packOrder';
import { recordOrderPayment } from '../orders/recordOrderPayment';
import { rejectOrder } from '../orders/rejectOrder';
import { sendOrder } from '../orders/sendOrder';
import { shipOrder } from '../orders/shipOrder';
import { updateCart } from '../orders/updateCart';
import { adjustStock } from '../stock/adjustStock';
import { archivePart } from '../stock/archivePart';
import { changePartSku } from '../stock/changePartSku';
import { counterSalesCollection } from '../stock/counterSale';
import { countStock } from '../stock/countStock';
import { createPart } from '../stock/createPart';
import { importParts } from '../stock/importParts';
import { partsCollection } from '../stock/part';
import { partCostsCollection } from '../stock/partCost';
import { recordCounterSale } from '../stock/recordCounterSale';
import { returnCounterSale } from '../stock/returnCounterSale';
import { setWorkLinePart } from '../stock/setWorkLinePart';
import { stockMovementsCollection } from '../stock/stockMovement';
import { updatePart } from '../stock/updatePart';

export const stockCollections = {
  parts: partsCollection,
  partCosts: partCostsCollection,
  stockMovements: stockMovementsCollection,
  counterSales: counterSalesCollection,
  listings: listingsCollection,
  orders: ordersCollection,
};

export const stockCommands = {
  createPart,
  updatePart,
  changePartSku,
  archivePart,
  adjustStock,
  countStock,
  importParts,
  setWorkLinePart,
  recordCounterSale,
  returnCounterSale,
  updateCart,
  sendOrder,
  acceptOrder,
  rejectOrder,
  cancelOrder,
  packOrder,
  shipOrder,
  completeOrder,
  recordOrderPayment,
};

export type StockErrorCode =
  | 'stock_insufficient'
  | 'stock_limit_exceeded'
  | 'sku_in_use'
  | 'sale_already_returned'
  | 'retailer_unavailable'
  | 'cart_full'
  | 'cart_empty'
  | 'cart_changed'
  | 'delivery_address_required'
  | 'order_cancelled'
  | 'order_already_packed'
  | 'order_transition_invalid'
  | 'order_has_driver';
