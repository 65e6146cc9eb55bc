import { ANONYMIZED_TEXT } from '../../../domain/account/anonymization';
import { updateRecord, type RecordWrite } from '../../../domain/records/recordWrites';
import type { ServerContext } from '../commands/ServerContext';

/** Replaces the named parameters in every notification about a job or an order. */
export async function anonymizeNotifications(
  context: ServerContext,
  subjectId: string,
  parameterName: string,
): Promise<RecordWrite[]> {
  const notifications = await context.findRecords('notifications', { subjectId });
  return notifications
    .filter(({ parameters }) => parameterName in parameters)
    .map(notification =>
      updateRecord('notifications', notification, {
        parameters: { ...notification.parameters, [parameterName]: ANONYMIZED_TEXT },
      }),
    );
}
