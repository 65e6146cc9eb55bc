export const en = {
  errors: {
    settlement_already_paid: 'This settlement is already marked as paid.',
  },
  changes: {
    requestSettlement: 'Request settlement',
    paySettlement: 'Mark as paid',
  },
  earnedToday: 'Earned today',
  trips: 'Trips',
  tripCount_one: '{{count}} trip',
  tripCount_other: '{{count}} trips',
  emptyMessage: 'No deliveries in this period. Go online from Home to get offers.',
  unsettled: 'Not yet settled',
  requestedToast: 'Settlement requested',
  settlement: 'Settlement',
  settlements: 'Settlements',
  driversToPay: 'Drivers to pay',
  seeAll: 'See all',
  statuses: {
    requested: 'Requested',
    paid: 'Paid',
  },
  reference: 'Reference',
  paidToast: 'Marked as paid',
  smsMismatch: 'The SMS says {{smsAmount, money}}, but this settlement is for {{amount, money}}.',
  noSettlementsTitle: 'No settlements yet',
  noSettlementsMessage: "A driver's request to be paid for deliveries appears here.",
};
