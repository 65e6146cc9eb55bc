import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  errors: {},
  changes: {
    updateCustomerVehicle: 'Hindura umukiriya',
  },
  title: 'Abakiriya',
  listHint: "Ibinyabiziga n'akazi kakozwe",
  customer: 'Umukiriya',
  vehicle: 'Ikinyabiziga',
  name: "Izina ry'umukiriya",
  noPhone: 'Nta nimero ya telefoni',
  lookupHint: 'Pulake, telefoni cyangwa izina bibona umukiriya usanzwe.',
  returning: 'Yigeze kuza',
  otherVehicle: 'Ikindi',
  newOwner: 'Nyiracyo mushya',
  emptyTitle: 'Nta bakiriya baraboneka',
  searchPlaceholder: 'Pulake, izina cyangwa telefoni',
  record: "Ifishi y'umukiriya",
  recordHint: "Umwirondoro n'akazi kakozwe",
  saved: 'Umukiriya yabitswe',
  editHint:
    'Ni ugukosora gusa. Niba ikinyabiziga cyaragurishijwe, fungura akazi gashya uhitemo “Nyiracyo mushya”.',
  usesApp: 'Akoresha porogaramu',
  usesAppHint: 'Akurikirana akazi akanemeza proforma kuri telefoni ye.',
  invite: 'Mutumire muri porogaramu',
  inviteHint: "Kode yongera iki kinyabiziga n'akazi kacyo kuri konti ye.",
  inviteInstructions:
    "Ha iyi kode uyu mukiriya wenyine. Ifungura akazi, proforma, fagitire n'ubwishyu by'iki kinyabiziga.",
  inviteMessage:
    'Kurikirana ibikorwa bya {{businessName}} muri Dukanike. Fungura Ibinyabiziga wandike iyi kode: {{code}}',
  claimTitle: "Kode y'igaraje",
  claimInstructions:
    "Andika kode wahawe n'igaraje. Ikinyabiziga cyawe n'ibyo cyakorewe byongerwa kuri konti yawe.",
  claimSignIn: 'Ibyakozwe byongerwa kuri konti yawe, banza winjire.',
  claimDetailsHint: 'Kode ni yo. Ongeraho amakuru abiri igaraje ritabika.',
  addToAccount: 'Ongera mu binyabiziga byanjye',
  claimed: "{{plate}} n'ibyo yakorewe byongewemo",
};
