import { ANONYMIZED_TEXT } from '../../../domain/account/anonymization';
import { updateRecord, type RecordWrite } from '../../../domain/records/recordWrites';
import type { ServerContext } from '../commands/ServerContext';

/** Replaces the named parameters in every notification about subjectId. */
export async function anonymizeNotifications(
  context: ServerContext,
  subjectId: string,
  ...parameterNames: string[]
): Promise<RecordWrite[]> {
  const notifications = await context.findRecords('notifications', { subjectId });
  return notifications.flatMap(notification => {
    const entries = parameterNames
      .filter(name => name in notification.parameters)
      .map(name => [name, ANONYMIZED_TEXT]);
    const parameters = { ...notification.parameters, ...Object.fromEntries(entries) };
    return entries.length > 0 ? [updateRecord('notifications', notification, { parameters })] : [];
  });
}
