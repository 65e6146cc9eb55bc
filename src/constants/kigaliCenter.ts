import type { Position } from '../../domain/records/fieldSchemas';

export const KIGALI_CENTER: Position = { lat: -1.9441, lng: 30.0619 };
