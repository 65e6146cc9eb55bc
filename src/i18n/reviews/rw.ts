import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  errors: {
    review_own_garage: 'Ntushobora gutanga igitekerezo ku igaraje ryawe cyangwa ukoramo.',
    review_job_incomplete: 'Uzatanga igitekerezo akazi karangiye.',
    review_exists: 'Wamaze gutanga igitekerezo kuri aka kazi.',
  },
  changes: {
    reviewJob: 'Tanga igitekerezo ku igaraje',
  },
  title: 'Ibitekerezo',
  new: 'Rishya',
  prompt: '{{name}} yagukoreye ite?',
  stars_one: 'Inyenyeri {{count}}',
  stars_other: 'Inyenyeri {{count}}',
  comment: 'Igitekerezo',
  commentHint: 'Igitekerezo cyawe kibonwa na bose, nta zina ryawe. Ntigishobora guhindurwa.',
  send: 'Ohereza igitekerezo',
  sent: 'Murakoze ku gitekerezo cyanyu',
  yourReview: 'Igitekerezo cyawe',
  verifiedCustomer: 'Umukiriya wemejwe',
  showMore: 'Reba ibindi bitekerezo',
  emptyTitle: 'Nta bitekerezo birahari',
  emptyMessage: 'Abakiriya babitanga akazi karangiye.',
};
