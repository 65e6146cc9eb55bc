export const diagnosticsCollections = {};

export type DiagnosticsPersonalCollectionName = never;

export const diagnosticsCommands = {};

export const diagnosticsCallables = {};

export type DiagnosticsErrorCode = never;
