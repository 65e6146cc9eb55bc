/** Input limits, enforced by the forms and by the server. firestore.rules repeats those it checks. */
export const LIMITS = {
  amount: 999_999_999,
  quantity: 99_999,
  odometerKm: 9_999_999,
  fillUpLitres: 999,
  warrantyMonths: 60,
  tripFee: { min: 100, max: 1_000_000 },
  vehicleYear: { min: 1900, max: 2100 },
  serviceIntervalKm: { min: 100, max: 100_000 },
  serviceIntervalMonths: { min: 1, max: 36 },

  nameLength: 80,
  plateLength: 20,
  referenceLength: 40,
  lineDescriptionLength: 160,
  fitmentLength: 200,
  noteLength: 1000,
  /** In Unicode code points. */
  messageLength: 4000,
  paymentSmsLength: 2000,
  /** An id that is the prefix of derived ids. */
  shortIdLength: 64,

  lineCount: 100,
  photoCount: 10,
  inspectionItemCount: 60,
  /** Updates are stored in the job, whose Firestore document must stay under 1 MiB. */
  jobUpdateCount: 100,
  scanCodeCount: 200,
  /** Wrong guesses of an invite, claim or delivery code per guessWindowMinutes. */
  guessCount: 5,
  guessWindowMinutes: 15,

  fileSizeBytes: 10 * 1024 * 1024,
  /** Base64 characters per Firestore chunk document; a multiple of 4. */
  fileChunkLength: 256 * 1024,
  prefetchKeyCount: 5,
  commandBatchSize: 25,
  /** A row writes up to four records, and one command is one transaction. */
  importBatchSize: 100,
  inboxSize: 200,
} as const;

/** The parts import. Translations interpolate these names. */
export const CSV_LIMITS = { rowCount: 20_000, columnCount: 256, sizeMegabytes: 5 } as const;
export const MAX_CSV_SIZE_BYTES = CSV_LIMITS.sizeMegabytes * 1024 * 1024;

export const MIN_PASSWORD_LENGTH = 8;
