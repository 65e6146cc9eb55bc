export const en = {
  errors: {},
  changes: {
    updateCustomerVehicle: 'Edit customer',
  },
  title: 'Customers',
  listHint: 'Vehicles and past jobs',
  customer: 'Customer',
  vehicle: 'Vehicle',
  name: 'Customer name',
  noPhone: 'No phone number',
  lookupHint: 'A plate, phone or name finds a returning customer.',
  returning: 'Been here before',
  otherVehicle: 'Other vehicle',
  newOwner: 'New owner',
  emptyTitle: 'No customers yet',
  searchPlaceholder: 'Plate, name or phone',
  record: 'Customer record',
  recordHint: 'Details and past jobs',
  saved: 'Customer saved',
  editHint:
    'For corrections only. If the vehicle was sold, start a new job and choose “New owner”.',
  usesApp: 'Uses the app',
  usesAppHint: 'Follows jobs and approves quotes on their phone.',
  invite: 'Invite to the app',
  inviteHint: 'A code adds this vehicle and its jobs to their account.',
  inviteInstructions:
    'Give the code to this customer only. It opens their jobs, quotes, invoices and payments for this vehicle.',
  inviteMessage:
    'Follow your repairs at {{businessName}} in the Dukanike app. Open Vehicles and enter this garage code: {{code}}',
  claimTitle: 'Garage code',
  claimInstructions:
    'Enter the code from your garage. Your vehicle and its repairs are then added to your account.',
  claimSignIn: 'Your repairs are added to your account, so sign in first.',
  claimDetailsHint: "The code is right. Add the two details that the garage doesn't keep.",
  addToAccount: 'Add to my vehicles',
  claimed: '{{plate}} and its repairs were added',
};
