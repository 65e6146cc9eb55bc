import { findExpiringDocuments, type ExpiringDocument } from '../documents/documentStatus';
import { EXPIRY_REMINDER_DAYS } from '../documents/vehicleDocument';
import { addToDate } from '../time/calendarDates';
import type { VehicleOverview } from '../vehicles/buildVehicleOverview';
import type { Vehicle } from '../vehicles/vehicle';
import { SERVICE_NOTICE_DAYS, type ServiceStatus } from './calculateServiceStatus';

/** id changes with the due date, so a renewal or a service replaces the earlier reminders. */
export type Reminder = { id: string; date: string; vehicle: Vehicle } & (
  | { kind: 'document_expiry'; document: ExpiringDocument }
  | { kind: 'service_soon' | 'service_due'; service: ServiceStatus }
);

function buildDocumentReminders(vehicle: Vehicle, document: ExpiringDocument): Reminder[] {
  return EXPIRY_REMINDER_DAYS.map(dayCount => ({
    kind: 'document_expiry',
    id: `${document.id}.${document.expiresOn}.${dayCount}`,
    date: addToDate(document.expiresOn, -dayCount, 'days'),
    vehicle,
    document,
  }));
}

/** The distance limit can be reached on any day, which moves that stage to today. */
function buildServiceReminders({ vehicle, service }: VehicleOverview, today: string): Reminder[] {
  const { dueDate, status } = service;
  const noticeDate = addToDate(dueDate, -SERVICE_NOTICE_DAYS, 'days');
  return [
    {
      kind: 'service_soon',
      id: `${vehicle.id}.${dueDate}.soon`,
      date: status === 'valid' ? noticeDate : today,
      vehicle,
      service,
    },
    {
      kind: 'service_due',
      id: `${vehicle.id}.${dueDate}.due`,
      date: status === 'overdue' ? today : dueDate,
      vehicle,
      service,
    },
  ];
}

/** Returns, for each subject, its future reminders and the latest one whose date has been reached. */
export function planReminders(overview: VehicleOverview, today: string): Reminder[] {
  const stagesBySubject = [
    ...findExpiringDocuments(overview.documents).map(document =>
      buildDocumentReminders(overview.vehicle, document),
    ),
    buildServiceReminders(overview, today),
  ];
  return stagesBySubject.flatMap(stages => [
    ...stages.filter(stage => stage.date <= today).slice(-1),
    ...stages.filter(stage => stage.date > today),
  ]);
}
