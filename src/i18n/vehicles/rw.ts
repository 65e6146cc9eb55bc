import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  title: 'Ibinyabiziga',
  add: 'Ongeraho ikinyabiziga',
  edit: 'Hindura ikinyabiziga',
  save: 'Bika ikinyabiziga',
  saved: 'Ikinyabiziga cyabitswe',
  emptyTitle: 'Ongeraho ikinyabiziga cyawe cya mbere',
  emptyMessage: "Bika hamwe ibyo cyakorewe, lisansi n'ibyangombwa, tukwibutse igihe kitararenga.",
  photo: 'Ifoto',
  photoHint: 'Si ngombwa. Ni wowe wenyine uyibona.',
  make: 'Uruganda',
  model: 'Ubwoko',
  year: 'Umwaka',
  plate: 'Pulake',
  vin: 'VIN cyangwa nimero ya shasi',
  odometer: 'Kilometero',
  fuelType: 'Icyo inywa',
  bookService: 'Saba serivisi',
  history: 'Amateka',
  activeJobs: 'Akazi gakomeje',
  noActiveJobs: 'Nta kiri gukanikwa',
  noActiveJobsMessage: 'Shaka igaraje usabe proforma.',
  noHistoryTitle: 'Nta gukanika kurabaho',
  noHistoryMessage: 'Akazi, proforma na fagitire byose bibikwa hano.',
  types: {
    car: 'Imodoka',
    motorcycle: 'Moto',
    van: 'Minibisi',
    truck: 'Ikamyo',
  },
  fuelTypes: {
    petrol: 'Lisansi',
    diesel: 'Mazutu',
    hybrid: 'Iburide',
    electric: 'Amashanyarazi',
  },
  changes: {
    vehicles: 'Ikinyabiziga',
  },
  errors: {},
};
