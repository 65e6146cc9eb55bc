import { writeFileSync } from 'node:fs';
import { buildFirestoreIndexes } from './lib/buildFirestoreIndexes';

writeFileSync('firestore.indexes.json', `${JSON.stringify(buildFirestoreIndexes(), null, 2)}\n`);
