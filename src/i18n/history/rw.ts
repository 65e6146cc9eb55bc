import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  errors: {},
  changes: {
    serviceRecords: 'Serivisi',
  },
  totalCost: 'Ikiguzi cyose',
  share: 'Sangiza PDF',
  search: 'Akazi, piyese cyangwa igaraje',
  reportTitle: "Amateka y'ikinyabiziga",
  reportFooter: "Byakozwe na Dukanike. Ibyanditswe na nyiracyo ntibyemejwe n'igaraje.",
  work: 'Ibyakozwe',
  workPlaceholder: 'Kumena amavuta',
  provider: 'Byakozwe na',
  openJob: 'Ntibirarangira',
  inspection: 'Isuzuma',
  inspectionResult:
    'Ibizima: {{okCount}} · Ibyo kwitaho: {{attentionCount}} · Ibyapfuye: {{failCount}}',
  warrantyActive: 'Garanti kugeza {{date}}',
  warrantyEnded: 'Garanti yarangiye {{date}}',
  enteredByOwner: 'Byanditswe na nyiracyo',
  addService: 'Andika serivisi',
  editService: 'Hindura serivisi',
  serviceSaved: 'Serivisi yabitswe',
  countsAsService: 'Bibarwa nka serivisi',
  countsAsServiceHint: 'Serivisi itaha ibarwa uhereye kuri iyi.',
  deleteMessage: 'Gusiba iyi serivisi? Ikiguzi cyose na serivisi itaha bizongera kubarwa itarimo.',
  emptyTitle: 'Nta mateka arahari',
  emptyMessage: 'Imirimo ya buri garaje igaragara hano. Ushobora no kwandika ibyakorewe ahandi.',
};
