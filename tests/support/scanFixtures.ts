export const MANUAL_SCAN_FIELDS = {
  codes: [{ code: 'P0133', description: '', statuses: ['manual'] }],
  readout: null,
  odometerKm: 250_000,
};
