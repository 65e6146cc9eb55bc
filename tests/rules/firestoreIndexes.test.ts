import { buildFirestoreIndexes } from '../../dev/scripts/lib/buildFirestoreIndexes';
import committedIndexes from '../../firestore.indexes.json';

it('has the indexes that the collections declare; `npm run build:indexes` writes them', () => {
  expect(committedIndexes).toEqual(buildFirestoreIndexes());
});
