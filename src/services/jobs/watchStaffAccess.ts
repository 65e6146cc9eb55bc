import { Account } from '../account/Account';
import { purgeInspectionDrafts } from './inspectionDrafts';

/** Purges inspection drafts whenever sync removes a scope, as it does for cached records and files. */
export function watchStaffAccess(account: Account): void {
  const { values } = account.sync.state;
  let previousScopes = values.getValue().scopes;

  values.subscribe(({ scopes }) => {
    if (previousScopes.some(scope => !scopes.includes(scope))) {
      purgeInspectionDrafts(account, scopes).catch(account.device.reportError);
    }
    previousScopes = scopes;
  });
}
