export const deliveryCollections = {};

export type DeliveryPersonalCollectionName = never;

export const deliveryCommands = {};

export const deliveryCallables = {};

export type DeliveryErrorCode = never;
