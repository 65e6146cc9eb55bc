import type { Language } from '../../../../domain/account/profile';

export const FAULT_TEMPLATES = {
  fault: {
    en: '{component}: not working properly',
    fr: '{component} : fonctionnement anormal',
    rw: '{component}: imikorere si myiza',
  },
  circuit: {
    en: '{component}: circuit fault',
    fr: '{component} : défaut de circuit',
    rw: '{component}: ikibazo mu nzira y’umuriro',
  },
  range: {
    en: '{component}: outside its expected range',
    fr: '{component} : hors de la plage attendue',
    rw: '{component}: ibipimo si ibiteganyijwe',
  },
  low: {
    en: '{component}: low signal',
    fr: '{component} : signal faible',
    rw: '{component}: ikimenyetso kiri hasi',
  },
  high: {
    en: '{component}: high signal',
    fr: '{component} : signal élevé',
    rw: '{component}: ikimenyetso kiri hejuru',
  },
  intermittent: {
    en: '{component}: intermittent fault',
    fr: '{component} : défaut intermittent',
    rw: '{component}: ikibazo kiza kigenda',
  },
  erratic: {
    en: '{component}: erratic or high signal',
    fr: '{component} : signal irrégulier ou élevé',
    rw: '{component}: ikimenyetso gihindagurika cyangwa kiri hejuru',
  },
  slow: {
    en: '{component} responds slowly',
    fr: '{component} : réponse lente',
    rw: '{component} isubiza itinze',
  },
  inactive: {
    en: '{component}: no activity',
    fr: '{component} : aucune activité',
    rw: '{component}: nta gikorwa kigaragara',
  },
  heater: {
    en: '{component}: heater circuit fault',
    fr: '{component} : défaut du circuit de chauffage',
    rw: '{component}: ikibazo mu nzira ishyushya',
  },
  resistance: {
    en: '{component}: wrong resistance',
    fr: '{component} : résistance incorrecte',
    rw: '{component}: résistance itari yo',
  },
  open: {
    en: '{component}: open circuit',
    fr: '{component} : circuit ouvert',
    rw: '{component}: inzira y’umuriro yacitse',
  },
  shorted: {
    en: '{component}: short circuit',
    fr: '{component} : court-circuit',
    rw: '{component}: insinga zakoranyeho',
  },
  noSignal: {
    en: '{component}: no signal',
    fr: '{component} : aucun signal',
    rw: '{component}: nta kimenyetso',
  },
  stuckOff: {
    en: '{component}: working poorly or stuck off',
    fr: '{component} : fonctionnement dégradé ou blocage à l’arrêt',
    rw: '{component}: imikorere mibi cyangwa kwanga gukora',
  },
  stuckOn: {
    en: '{component}: stuck on',
    fr: '{component} : blocage en marche',
    rw: '{component}: kwanga guhagarara',
  },
  electrical: {
    en: '{component}: electrical fault',
    fr: '{component} : défaut électrique',
    rw: '{component}: ikibazo cy’amashanyarazi',
  },
  advanced: {
    en: '{component}: too advanced or working poorly',
    fr: '{component} : trop d’avance ou fonctionnement dégradé',
    rw: '{component}: kiza kare cyane cyangwa gikora nabi',
  },
  retarded: {
    en: '{component} too late',
    fr: '{component} : trop de retard',
    rw: '{component}: gitinda cyane',
  },
  mismatch: {
    en: '{component} do not agree',
    fr: '{component} : désaccord',
    rw: '{component} ntihura',
  },
  tooLow: {
    en: '{component} too low',
    fr: '{component} : valeur trop basse',
    rw: '{component}: igipimo kiri hasi cyane',
  },
  tooHigh: {
    en: '{component} too high',
    fr: '{component} : valeur trop élevée',
    rw: '{component}: igipimo kiri hejuru cyane',
  },
  unstable: {
    en: '{component} unstable',
    fr: '{component} : valeur instable',
    rw: '{component}: igipimo kirahindagurika',
  },
  largeLeak: {
    en: '{component}: large leak',
    fr: '{component} : fuite importante',
    rw: '{component}: irava cyane',
  },
  smallLeak: {
    en: '{component}: small leak',
    fr: '{component} : petite fuite',
    rw: '{component}: irava gake',
  },
  tinyLeak: {
    en: '{component}: very small leak',
    fr: '{component} : très petite fuite',
    rw: '{component}: irava gake cyane',
  },
  capLeak: {
    en: '{component}: leak, fuel cap loose or missing',
    fr: '{component} : fuite, bouchon desserré ou absent',
    rw: '{component}: irava, umufuniko urarekuye cyangwa ntawo',
  },
  cold: {
    en: '{component}: engine stays too cold',
    fr: '{component} : le moteur reste trop froid',
    rw: '{component}: moteri ntishyuha bihagije',
  },
  lean: {
    en: '{component} too lean',
    fr: '{component} trop pauvre',
    rw: '{component}: lisansi ni nke cyane',
  },
  rich: {
    en: '{component} too rich',
    fr: '{component} trop riche',
    rw: '{component}: lisansi ni nyinshi cyane',
  },
  trim: {
    en: '{component}: fuel correction fault',
    fr: '{component} : défaut de correction de richesse',
    rw: '{component}: ikibazo mu kuringaniza lisansi',
  },
  stuckLean: {
    en: '{component}: signal biased or stuck lean',
    fr: '{component} : signal décalé ou bloqué en pauvre',
    rw: '{component}: ihora yerekana lisansi nke',
  },
  stuckRich: {
    en: '{component}: signal biased or stuck rich',
    fr: '{component} : signal décalé ou bloqué en riche',
    rw: '{component}: ihora yerekana lisansi nyinshi',
  },
  overheating: {
    en: '{component} overheating',
    fr: '{component} : surchauffe',
    rw: '{component}: ubushyuhe bukabije',
  },
  overspeed: {
    en: '{component} turned too fast',
    fr: '{component} : surrégime',
    rw: '{component}: umuvuduko ukabije',
  },
  imbalance: {
    en: '{component}: uneven power',
    fr: '{component} : puissance déséquilibrée',
    rw: '{component}: ingufu ntizingana',
  },
  misfire: {
    en: '{component} misfires',
    fr: '{component} : ratés de combustion',
    rw: '{component} ntiyaka neza',
  },
  randomMisfire: {
    en: '{component} misfires in random or several cylinders',
    fr: '{component} : ratés aléatoires ou sur plusieurs cylindres',
    rw: '{component} ntiyaka neza muri silendiri zitandukanye',
  },
  wrongFlow: {
    en: '{component}: incorrect flow',
    fr: '{component} : débit incorrect',
    rw: '{component}: ingano inyuramo si yo',
  },
  lowFlow: {
    en: '{component}: too little flow',
    fr: '{component} : débit insuffisant',
    rw: '{component}: ingano inyuramo ni nke',
  },
  highFlow: {
    en: '{component}: too much flow',
    fr: '{component} : débit excessif',
    rw: '{component}: ingano inyuramo ni nyinshi',
  },
  inefficient: {
    en: '{component}: low efficiency',
    fr: '{component} : efficacité insuffisante',
    rw: '{component}: ubushobozi bwagabanutse',
  },
  checksum: {
    en: '{component}: memory check failed',
    fr: '{component} : échec du contrôle de mémoire',
    rw: '{component}: isuzuma ry’ububiko ryanze',
  },
  programming: {
    en: '{component}: programming error',
    fr: '{component} : erreur de programmation',
    rw: '{component}: ikosa rya porogaramu',
  },
  backupMemory: {
    en: '{component}: keep-alive memory error',
    fr: '{component} : erreur de mémoire permanente',
    rw: '{component}: ikosa mu bubiko buhoraho',
  },
  ram: {
    en: '{component}: working memory (RAM) error',
    fr: '{component} : erreur de mémoire vive (RAM)',
    rw: '{component}: ikosa mu bubiko bwa RAM',
  },
  rom: {
    en: '{component}: program memory (ROM) error',
    fr: '{component} : erreur de mémoire morte (ROM)',
    rw: '{component}: ikosa mu bubiko bwa ROM',
  },
  processor: {
    en: '{component}: processor fault',
    fr: '{component} : défaut du processeur',
    rw: '{component}: ikibazo cya processeur',
  },
  wrongRatio: {
    en: '{component}: incorrect gear ratio',
    fr: '{component} : rapport incorrect',
    rw: '{component}: igipimo cya vitesi si cyo',
  },
  worn: {
    en: '{component} has deteriorated',
    fr: '{component} : dégradation',
    rw: '{component} yarashaje',
  },
  replace: {
    en: '{component} needs replacing',
    fr: '{component} à remplacer',
    rw: '{component} igomba gusimburwa',
  },
  unreachable: {
    en: '{component}: communication lost',
    fr: '{component} : communication perdue',
    rw: '{component}: itumanaho ryacitse',
  },
} satisfies Record<string, Record<Language, string>>;

export type CodeFaultName = keyof typeof FAULT_TEMPLATES;
