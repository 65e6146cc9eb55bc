export const messagingCollections = {};

export type MessagingPersonalCollectionName = never;

export const messagingCommands = {};

export const messagingCallables = {};

export type MessagingErrorCode = never;
