import { documentsCollection } from '../documents/vehicleDocument';
import { fuelEntriesCollection } from '../fuel/fuelEntry';
import { healthAlertsCollection } from '../health/storedAlert';
import { serviceRecordsCollection } from '../history/serviceRecord';
import { publicReviewsCollection, reviewsCollection } from '../reviews/review';
import { reviewJob } from '../reviews/reviewJob';
import { deleteVehicle } from '../vehicles/deleteVehicle';
import { requestService } from '../vehicles/requestService';
import { vehiclesCollection } from '../vehicles/vehicle';

export const vehicleCollections = {
  vehicles: vehiclesCollection,
  fuelEntries: fuelEntriesCollection,
  documents: documentsCollection,
  serviceRecords: serviceRecordsCollection,
  healthAlerts: healthAlertsCollection,
  reviews: reviewsCollection,
  publicReviews: publicReviewsCollection,
};

export type VehiclePersonalCollectionName =
  'vehicles' | 'fuelEntries' | 'documents' | 'serviceRecords' | 'healthAlerts';

export const vehicleCommands = { requestService, deleteVehicle, reviewJob };

export type VehicleErrorCode =
  | 'garage_unavailable'
  | 'vehicle_has_open_job'
  | 'review_own_garage'
  | 'review_job_incomplete'
  | 'review_exists';
