/** A VIN has no I, O or Q, so those letters are mistyped digits. */
function normalizeVin(vin: string): string {
  return vin
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/[OQ]/g, '0')
    .replace(/I/g, '1');
}

/** Returns false when either VIN is unknown. */
export function isVinMismatch(scannedVin: string | null, expectedVin: string | null): boolean {
  if (!scannedVin || !expectedVin) {
    return false;
  }
  return normalizeVin(scannedVin) !== normalizeVin(expectedVin);
}
