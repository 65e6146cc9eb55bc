import { createSearchFilter } from '../../domain/input/search';
import type { Vehicle, VehicleType } from '../../domain/vehicles/vehicle';

export interface CatalogueModel extends Pick<Vehicle, 'type' | 'make' | 'model'> {
  /** The usual fuel, which the form preselects. */
  fuelType: Vehicle['fuelType'];
}

/** modelsByMake holds comma-separated model names. */
function listModels(
  type: VehicleType,
  fuelType: Vehicle['fuelType'],
  modelsByMake: Record<string, string>,
): CatalogueModel[] {
  return Object.entries(modelsByMake).flatMap(([make, models]) =>
    models.split(', ').map(model => ({ type, make, model, fuelType })),
  );
}

/** Model-written, from the makes that are sold in or imported to Rwanda. */
export const VEHICLE_CATALOGUE: CatalogueModel[] = [
  ...listModels('car', 'petrol', {
    Toyota:
      'Corolla, RAV4, Carina E, Vitz, Yaris, Avensis, Camry, Corona, Premio, Allion, Auris, Corolla Altis, Corolla Axio, Corolla Fielder, Corolla Verso, Corolla Spacio, Corolla Cross, Harrier, Highlander, Kluger, 4Runner, Rush, Vanguard, Picnic, Ipsum, Wish, Sienta, Raum, Ist, Passo, Belta, Ractis, RunX, Starlet, Mark X, Crown, Probox, Succeed, Urban Cruiser, Venza',
    'Mercedes-Benz':
      'A-Class, B-Class, C-Class, E-Class, S-Class, G-Class, ML, GLA, GLC, GLE, GLK, GLS, 190',
    Suzuki:
      'Swift, Vitara, Grand Vitara, Escudo, Jimny, Alto, Baleno, Celerio, Ciaz, Dzire, Ertiga, S-Presso, SX4',
    Volkswagen: 'Golf, Polo, Passat, Jetta, Tiguan, Touareg, Touran, Teramont, T-Cross, Virtus',
    Hyundai:
      'Tucson, Santa Fe, Elantra, Avante, Accent, Sonata, Creta, i10, i20, i30, Getz, Venue, Palisade',
    Kia: 'Sportage, Sorento, Rio, Picanto, Morning, Cerato, K5, Optima, Seltos, Sonet, Soul, Carens',
    Nissan:
      'X-Trail, Qashqai, Dualis, Juke, Note, March, Tiida, Sunny, Almera, Primera, Murano, Pathfinder, Magnite',
    Honda: 'CR-V, Fit, Civic, Accord, HR-V, Stream, Freed',
    Mitsubishi: 'Outlander, Lancer, ASX, RVR, Pajero iO, Eclipse Cross',
    Mazda: 'Demio, Axela, Atenza, CX-3, CX-5, Tribute',
    Subaru: 'Forester, Impreza, Legacy, Outback, XV',
    BMW: '1 Series, 3 Series, 5 Series, X1, X3, X5, X6',
    Audi: 'A3, A4, A6, Q3, Q5, Q7',
    Lexus: 'RX, NX, GX, LX, IS',
    Ford: 'Escape, Explorer, Focus, Fiesta, EcoSport',
    Peugeot: '206, 307, 308, 406, 2008, 3008',
    Renault: 'Duster, Clio, Kwid, Koleos',
    Jeep: 'Wrangler, Cherokee, Grand Cherokee',
    Daihatsu: 'Terios, Sirion, Mira',
    Chevrolet: 'Spark, Cruze, Captiva',
    Haval: 'H6, Jolion',
    Chery: 'Tiggo 4, Tiggo 7',
  }),
  ...listModels('motorcycle', 'petrol', {
    TVS: 'Victor, HLX 100, HLX 125, HLX 150, Star, Apache RTR 160, Apache RTR 180, XL100, Ntorq, King',
    Bajaj:
      'Boxer BM 100, Boxer BM 125, Boxer BM 150, Boxer X 150, Discover, Platina, Pulsar, CT 125',
    Honda: 'Ace 110, Ace 125, CG 125, XL 125, XR 150, CRF 250',
    Yamaha: 'AG 100, AG 200, Crux, DT 125, YBR 125, XTZ 125',
    Suzuki: 'TF 125, GN 125, DR 200',
    Hero: 'Hunter, Dawn, Splendor',
    Haojue: 'HJ 125, DK 150',
    Lifan: 'LF 125, LF 150, LF 200 tricycle',
  }),
  ...listModels('motorcycle', 'electric', {
    Ampersand: 'E-moto, Alpha',
    Spiro: 'Commando, Ekon 450, Chap Chap',
  }),
  ...listModels('car', 'diesel', {
    Toyota:
      'Land Cruiser Prado, Land Cruiser 70, Land Cruiser 100, Land Cruiser 200, Land Cruiser 300, Fortuner',
    Nissan: 'Patrol, Terrano',
    Mitsubishi: 'Pajero, Pajero Sport',
    'Land Rover':
      'Defender, Discovery, Freelander, Range Rover, Range Rover Sport, Range Rover Evoque',
    Hyundai: 'Terracan, Galloper',
    SsangYong: 'Rexton, Korando',
    Ford: 'Everest',
    Isuzu: 'MU-X',
    Mahindra: 'Scorpio, XUV500',
  }),
  ...listModels('car', 'hybrid', {
    Toyota: 'Prius, Aqua, C-HR, Levin',
    Hyundai: 'Ioniq',
    Kia: 'Niro',
    Honda: 'Vezel, Insight',
  }),
  ...listModels('car', 'electric', {
    BYD: 'Atto 3, Dolphin, Seagull, Song Plus, Yuan Up, e2',
    Nissan: 'Leaf',
    Volkswagen: 'e-Golf, ID.4',
    Hyundai: 'Kona Electric, Ioniq 5',
    Kia: 'EV6',
  }),
  ...listModels('van', 'diesel', {
    Toyota: 'Hiace, Coaster',
    Nissan: 'Urvan, Caravan, Civilian',
    Hyundai: 'H-1, Starex, Staria, County',
    'Mercedes-Benz': 'Sprinter, Vito',
    Volkswagen: 'Transporter, Caddy, Crafter',
    Mitsubishi: 'L300, Rosa',
    Ford: 'Transit',
    Kia: 'Carnival',
  }),
  ...listModels('van', 'petrol', {
    Toyota: 'Noah, Voxy, Alphard, TownAce, LiteAce, Previa, Sienna',
    Nissan: 'Serena, NV200, Vanette',
    Suzuki: 'Every, Carry',
  }),
  ...listModels('truck', 'diesel', {
    Toyota: 'Hilux, Dyna, Land Cruiser 79, ToyoAce',
    Mitsubishi: 'L200, Fuso Canter, Fuso Fighter, Fuso Super Great',
    Isuzu: 'D-Max, Elf, NPR, NQR, FRR, FVR',
    Daihatsu: 'Delta',
    Nissan: 'Navara, Hardbody, Cabstar',
    'Mercedes-Benz': 'Actros, Atego, Axor',
    Sinotruk: 'Howo, Sitrak',
    Hyundai: 'Porter, Mighty, HD72',
    Hino: '300, 500',
    Tata: 'Xenon, LPT, Prima',
    Mahindra: 'Bolero, Pik Up',
    Scania: 'P-series, R-series',
    Volvo: 'FH, FMX',
    MAN: 'TGS, TGA',
    Ford: 'Ranger',
    Volkswagen: 'Amarok',
    Kia: 'Bongo',
    FAW: 'J6',
    Foton: 'Aumark, Tunland',
    Shacman: 'F3000',
  }),
];

export const searchVehicleCatalogue = createSearchFilter(({ make, model }: CatalogueModel) => [
  `${make} ${model}`,
  make === 'Volkswagen' ? 'VW' : '',
]);
