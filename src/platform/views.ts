import type { Position } from '../../domain/records/fieldSchemas';

export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** Epoch milliseconds, displayed in Kigali time. The part that mode omits is preserved. */
  value: number;
  minimumValue?: number;
  maximumValue?: number;
  onConfirm(value: number): void;
  onCancel(): void;
}

interface MapMarker extends Position {
  id: string;
  /** At most three characters, drawn in the marker. */
  label: string;
  accessibilityLabel: string;
  isHighlighted?: boolean;
}

/** The map fills its parent view. */
export interface MapViewProps {
  center: Position;
  radiusKm: number;
  markers: MapMarker[];
  userPosition?: Position | null;
  /** Drawn as a dotted polyline. */
  route?: Position[];
  onPressMarker?(id: string): void;
  onPressMap?(position: Position): void;
}
