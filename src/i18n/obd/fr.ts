import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  errors: {},
  changes: {
    attachScan: 'Joindre un diagnostic OBD',
    vehicleScans: 'Diagnostic OBD',
  },
  title: 'Scan OBD',
  diagnostics: 'Diagnostics',
  scanHint: 'Lire ou saisir des codes défaut',
  lastScan: 'Dernier scan le {{date, date}}',
  scannedBy: 'Scan effectué par {{name}}',
  chooseJob: 'Quel véhicule ?',
  searchJobs: 'Plaque, client ou travail',
  noJobsTitle: 'Aucun travail en cours',
  noJobsMessage:
    'Un scan est conservé avec son travail. Créez d’abord un travail pour le véhicule.',
  start: 'Lancer le scan',
  rescan: 'Relancer',
  cancel: 'Annuler',
  change: 'Changer',
  changeAdapter: 'Choisir un autre adaptateur',
  rememberedAdapter: 'Votre adaptateur : {{name}}',
  connectedTo: 'Connecté à {{name}}',
  notConnected: 'Aucun adaptateur connecté',
  chooseAdapter: 'Votre adaptateur',
  searchAgain: 'Actualiser',
  searching: 'Recherche des adaptateurs à proximité…',
  adapterMissing: 'Le vôtre n’apparaît pas ?',
  adapterRequirement:
    'Il faut un adaptateur ELM327 Bluetooth Low Energy (BLE, 4.0 ou plus). Les modèles Bluetooth Classic et Wi-Fi ne fonctionnent pas.',
  instructions: {
    title: 'Avant de commencer',
    plug: 'Branchez l’adaptateur',
    plugHint: 'La prise est souvent sous le volant',
    ignition: 'Mettez le contact',
    ignitionHint: 'Restez à l’arrêt, frein à main serré',
    bluetooth: 'Activez le Bluetooth',
    bluetoothHint: 'Inutile de l’associer dans les réglages',
    socket: 'La prise ressemble à ceci',
  },
  scanning: 'Scan en cours',
  scanningHint:
    'Gardez le contact et restez à proximité. Cela peut prendre une minute sur un véhicule ancien.',
  steps: {
    adapter: 'Connexion à l’adaptateur',
    vehicle: 'Connexion au véhicule',
    clearing: 'Effacement des codes',
    codes: 'Lecture des codes défaut',
    details: 'Lecture du VIN et des capteurs',
  },
  codeCount_one: '{{count}} code défaut',
  codeCount_other: '{{count}} codes défaut',
  codeCount_many: '{{count}} codes défaut',
  noCodes: 'Aucun code défaut',
  lampOn: 'Le voyant moteur est allumé',
  lampOff: 'Le voyant moteur est éteint',
  manualOnly: 'Sans lecture du véhicule',
  coverageNote:
    'Le scan couvre le moteur et la dépollution. Il peut ignorer les défauts de freins, d’airbags ou mécaniques.',
  statuses: {
    stored: 'Mémorisé',
    pending: 'En attente',
    permanent: 'Permanent',
    manual: 'Saisi à la main',
  },
  permanentHint:
    'Un code permanent ne s’efface pas. Le véhicule le retire après la réparation et quelques trajets.',
  advice: {
    stop: 'Cessez de rouler et faites contrôler',
    soon: 'Passez bientôt au garage',
    monitor: 'À surveiller',
  },
  manufacturerCode: 'Code constructeur : son sens dépend de la marque',
  unlistedCode: 'Ce code n’est pas dans notre liste : un garage peut le rechercher',
  locations: {
    bank: 'Rangée {{value}}',
    sensor: 'Capteur {{value}}',
    cylinder: 'Cylindre {{value}}',
    gear: 'Rapport {{value}}',
    unit: 'Élément {{value}}',
  },
  systems: {
    fuelAndAir: 'Carburant et air',
    ignition: 'Allumage',
    emissions: 'Dépollution',
    speedAndIdle: 'Vitesse, ralenti et entrées',
    computer: 'Calculateur et sorties',
    transmission: 'Transmission',
    hybrid: 'Propulsion hybride',
    powertrain: 'Moteur et transmission',
    chassis: 'Châssis',
    body: 'Carrosserie',
    network: 'Réseau de bord',
  },
  sensors: {
    voltage: 'Batterie',
    coolant: 'Temp. eau',
    engineSpeed: 'tr/min',
    vehicleSpeed: 'Vitesse',
    load: 'Charge moteur',
    throttle: 'Papillon',
    intake: 'Air d’admission',
    shortTrim: 'Correction à court terme',
    longTrim: 'Correction à long terme',
    fuelLevel: 'Niveau de carburant',
  },
  freezeFrame: 'Données figées',
  freezeFrameHint: 'À l’apparition de {{code}}',
  readiness: 'Autocontrôles',
  readinessHint:
    'Les contrôles repartent de zéro après un effacement ou un débranchement de la batterie. Un défaut peut rester caché jusqu’à la fin de son contrôle.',
  monitorIncomplete: 'Non terminé',
  monitors: {
    misfire: 'Ratés de combustion',
    fuelSystem: 'Circuit de carburant',
    components: 'Capteurs et composants',
    catalyst: 'Catalyseur',
    heatedCatalyst: 'Catalyseur chauffé',
    evaporative: 'Vapeurs de carburant',
    secondaryAir: 'Air secondaire',
    oxygenSensor: 'Sonde à oxygène',
    oxygenHeater: 'Chauffage de sonde',
    egr: 'EGR et calage variable',
    nox: 'Traitement des NOx',
    boost: 'Suralimentation',
    exhaustSensor: 'Sonde d’échappement',
    particulateFilter: 'Filtre à particules',
  },
  reportedVin: 'VIN transmis par le véhicule',
  vinMismatchTitle: 'Est-ce le bon véhicule ?',
  vinMismatchMessage:
    'L’adaptateur a lu le VIN {{scannedVin}}, mais celui enregistré est {{expectedVin}}.',
  enterCode: 'Saisir un code à la main',
  codeLabel: 'Code défaut',
  codeHint: 'Par exemple P0133',
  invalidCode:
    'Saisissez un seul code, comme P0133 : P, C, B ou U, un chiffre de 0 à 3, puis trois caractères.',
  addCode: 'Ajouter le code',
  codeAdded: 'Code ajouté',
  removeCode: 'Retirer {{code}}',
  attach: 'Joindre au travail',
  save: 'Enregistrer le scan',
  saved: 'Scan enregistré',
  odometerHint: 'Tel qu’affiché au tableau de bord',
  clear: 'Effacer',
  clearTitle: 'Effacer les codes défaut ?',
  clearMessage:
    'Le scan reste joint au travail. L’effacement supprime les codes et les données figées du véhicule et relance ses autocontrôles ; il ne répare rien. Gardez le contact, moteur arrêté.',
  saveAndClear: 'Enregistrer puis effacer',
  delete: 'Supprimer le scan',
  deleteTitle: 'Supprimer ce scan ?',
  deleteMessage: 'Il sera retiré de l’historique, avec ses alertes et son kilométrage.',
  failures: {
    bluetooth_denied: {
      title: 'Accès Bluetooth refusé',
      message:
        'Dans les réglages, autorisez Dukanike à utiliser le Bluetooth ou les appareils à proximité. Jusqu’à Android 11, c’est l’autorisation Position.',
    },
    bluetooth_off: {
      title: 'Le Bluetooth est désactivé',
      message: 'Activez le Bluetooth du téléphone, puis réessayez.',
    },
    bluetooth_unsupported: {
      title: 'Ce téléphone n’est pas compatible',
      message:
        'Il n’a pas le Bluetooth Low Energy. Utilisez un autre téléphone ou saisissez les codes à la main.',
    },
    no_adapter: {
      title: 'Aucun adaptateur trouvé',
      message:
        'Vérifiez que son voyant est allumé. Il doit être Bluetooth Low Energy (BLE) : les modèles Classic et Wi-Fi ne fonctionnent pas. Jusqu’à Android 11, activez aussi la position.',
    },
    connection_failed: {
      title: 'Adaptateur injoignable',
      message:
        'Vérifiez qu’il est branché et qu’aucun autre téléphone ou application ne l’utilise.',
    },
    not_elm327: {
      title: 'Ce n’est pas un adaptateur OBD',
      message:
        'L’appareil n’a pas répondu comme un ELM327. C’est peut-être une imprimante ou une enceinte. Choisissez-en un autre.',
    },
    ignition_off: {
      title: 'Le véhicule ne répond pas',
      message:
        'L’adaptateur fonctionne. Mettez le contact jusqu’à ce que le tableau de bord s’allume, puis réessayez. Certains véhicules anciens n’ont pas l’OBD-II.',
    },
    connection_lost: {
      title: 'La connexion a été perdue',
      message:
        'Le scan n’est pas terminé : des défauts restent possibles. Enfoncez bien l’adaptateur, gardez le contact et réessayez.',
    },
    read_failed: {
      title: 'Lecture des codes impossible',
      message:
        'La réponse du véhicule est incomplète : des défauts restent possibles. Coupez puis remettez le contact et réessayez.',
    },
    clear_rejected: {
      title: 'Effacement non confirmé',
      message:
        'Le scan est enregistré. Arrêtez le moteur, laissez le contact, puis relancez le scan et l’effacement.',
    },
  },
  savedBeforeClearing: 'Codes enregistrés avant l’effacement',
  readinessSummary: 'Terminés : {{completeCount}} sur {{total}}',
};
