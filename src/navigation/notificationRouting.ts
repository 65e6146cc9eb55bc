import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import type { NotificationRecord } from '../../domain/notifications/notification';
import { usePlatform } from '../hooks/useServices';
import type { RouteParams } from './routes';

type Navigator = Pick<NavigationProp<RouteParams>, 'navigate'>;

/** A notification record has these fields, and a local notification carries them as its data. */
type NotificationSubject = Partial<Pick<NotificationRecord, 'subjectCollection' | 'subjectId'>>;

/** Opens the subject's screen. A collection without a case opens nothing. */
export function openNotificationSubject(
  navigation: Navigator,
  { subjectCollection, subjectId }: NotificationSubject,
): void {
  if (!subjectId) {
    return;
  }
  switch (subjectCollection) {
    case 'documents':
      return navigation.navigate('DocumentDetail', { documentId: subjectId });
    case 'vehicles':
      return navigation.navigate('VehicleDetail', { vehicleId: subjectId, tab: 'health' });
    case 'jobs':
      return navigation.navigate('JobDetail', { jobId: subjectId });
  }
}

/** Opens the subject of each pressed notification, including the one that launched the app. */
export function useNotificationRouting(): void {
  const navigation = useNavigation();
  const { notifier } = usePlatform();

  useEffect(
    () => notifier.subscribeToPresses(data => openNotificationSubject(navigation, data)),
    [navigation, notifier],
  );
}
