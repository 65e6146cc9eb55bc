export const en = {
  searchPlaceholder: 'Garage name or area',
  signInMessage:
    'An account lets you find garages and request service. Your vehicles come with you.',
  problem: 'What needs attention?',
  problemPlaceholder: 'The brakes squeal when I stop',
  preferredDate: 'Preferred date',
  asSoonAsPossible: 'As soon as possible',
  quoteFirst: 'You get a quote first. No work starts until you approve it.',
  sendRequest: 'Send request',
  errors: {
    garage_unavailable: 'This garage no longer takes requests.',
  },
  changes: {
    requestService: 'Request service',
  },
};
