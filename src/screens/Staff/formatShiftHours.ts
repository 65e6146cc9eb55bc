import type { Shift } from '../../../domain/staff/shift';
import type { Formatters } from '../../utils/createFormatters';

/** "08:00–12:00, 14:00–18:00" */
export function formatShiftHours({ formatTime }: Formatters, shifts: Shift[]): string {
  return shifts.map(({ start, end }) => `${formatTime(start)}–${formatTime(end)}`).join(', ');
}
