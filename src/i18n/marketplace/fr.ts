import type { Translation } from '../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  errors: {
    retailer_unavailable: 'Ce magasin ne prend plus de commandes.',
    cart_full:
      'Un panier contient au plus {{maximum}} pièces différentes. Envoyez d’abord cette commande.',
    cart_empty: 'Le magasin ne vend plus aucune de ces pièces.',
    cart_changed: 'Ce panier a été modifié sur un autre téléphone. Vérifiez-le et renvoyez-le.',
  },
  changes: {
    updateCart: 'Modifier le panier',
  },
  title: 'Acheter des pièces',
  hint: 'Comparez les magasins et suivez vos commandes',
  searchPlaceholder: 'Pièce, réf., véhicule',
  search: 'Chercher',
  findAtRetailers: 'Chercher en magasin',
  withinRadius: 'Rayon {{radiusKm}} km',
  nationwide: 'Tout le Rwanda',
  nearby: 'À proximité',
  noRetailersTitle: 'Aucun magasin de pièces ici',
  noRetailersMessage: 'Les magasins apparaissent ici dès qu’ils rejoignent Dukanike.',
  emptyCatalogueTitle: 'Aucune pièce en vente',
  emptyCatalogueMessage: 'Appelez le magasin pour connaître son stock.',
  noMatchYet: 'Aucun résultat parmi les pièces les moins chères. Il en reste à parcourir.',
  storedResults: 'Voici les pièces déjà consultées. Les prix ont pu changer.',
  hoursToday: 'Aujourd’hui {{hours}}',
  closedToday: 'Fermé aujourd’hui',
  qtyOrMoreInStock: '{{qty}}+ en stock',
  overAvailableQty: 'Le magasin n’en a pas autant et peut refuser la commande.',
  addToCart: 'Ajouter au panier',
  addAmountToCart: 'Ajouter · {{amount, money}}',
  viewCart_one: 'Panier · {{amount, money}}',
  viewCart_other: '{{count}} paniers · {{amount, money}}',
  viewCart_many: '{{count}} paniers · {{amount, money}}',
  reorderTitle: 'Commander',
  orderQtyFrom: 'En commander {{qty, number}} chez',
  skipPart: 'Ne pas commander',
  alreadyOrdered: 'Déjà en commande',
  noSkuMatch: 'Aucun magasin n’a cette référence.',
};
