const RWANDAN_PLATE_PATTERN = /^(R[A-Z]{1,2}|G[A-Z]|IT)(\d{3})([A-Z]{1,2})$/;

/** Upper-cases a plate and spaces a Rwandan one as "RAB 123 A". Other formats keep their spacing. */
export function normalizePlate(text: string): string {
  const plate = text.trim().toUpperCase().replace(/\s+/g, ' ');
  const match = RWANDAN_PLATE_PATTERN.exec(plate.replace(/[ -]/g, ''));
  return match ? match.slice(1).join(' ') : plate;
}
