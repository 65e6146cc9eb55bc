/** Input limits, enforced by the forms and by the server. firestore.rules repeats those it checks. */
export const LIMITS = {
  amount: 999_999_999,
  quantity: 99_999,
  odometerKm: 9_999_999,
  nameLength: 80,
  plateLength: 20,
  referenceLength: 40,
  noteLength: 1000,
  lineCount: 100,
  photoCount: 10,
  fileSizeBytes: 10 * 1024 * 1024,
  /** Base64 characters per Firestore chunk document; a multiple of 4. */
  fileChunkLength: 256 * 1024,
  prefetchKeyCount: 5,
  commandBatchSize: 25,
} as const;
