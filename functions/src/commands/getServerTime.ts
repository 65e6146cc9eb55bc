import { defineAuthenticatedCallable } from './defineCallable';

/** Returns epoch milliseconds. Sync cursors come from here, never from the phone's clock. */
export const getServerTime = defineAuthenticatedCallable(async () => Date.now());
