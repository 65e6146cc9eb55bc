import { connectAdminSdk } from '../../dev/emulators/connectAdminSdk';
import { getDatabase } from '../../functions/src/database/getDatabase';

// Import this file before calling server code in-process.
connectAdminSdk();

afterAll(() => getDatabase().terminate());
