import { useLocalQuery } from '../../../hooks/useRecords';

/** Ordered by name. */
export function useSavedServices(businessId: string) {
  return useLocalQuery(['sortedSavedServices', businessId], ['savedServices'], async database => {
    const services = await database.queryRecords('savedServices', { where: { businessId } });
    return services.sort((first, second) => first.name.localeCompare(second.name));
  });
}
