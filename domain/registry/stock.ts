export const stockCollections = {};

export const stockCommands = {};

export const stockCallables = {};

export type StockErrorCode = never;
