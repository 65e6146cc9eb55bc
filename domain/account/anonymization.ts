/** Replaces the name or plate of a deleted account. It reads the same in every language. */
export const ANONYMIZED_TEXT = '—';

export function anonymizeEvents<Event extends { actorId: string; actorName: string }>(
  events: Event[],
  uid: string,
): Event[] {
  return events.map(event =>
    event.actorId === uid ? { ...event, actorName: ANONYMIZED_TEXT } : event,
  );
}
