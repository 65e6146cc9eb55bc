export function getUserScope(uid: string): string {
  return `user:${uid}`;
}

export function getStaffScope(businessId: string): string {
  return `staff:${businessId}`;
}

export function getOwnerScope(businessId: string): string {
  return `owner:${businessId}`;
}

export function getOwnedBusinessIds(scopes: string[]): string[] {
  const prefix = getOwnerScope('');
  return scopes.filter(scope => scope.startsWith(prefix)).map(scope => scope.slice(prefix.length));
}

export function canReadRecord(grantedScopes: string[], record: { readScopes: string[] }): boolean {
  return record.readScopes.some(scope => grantedScopes.includes(scope));
}
