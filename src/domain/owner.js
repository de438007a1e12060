/** Returns the key that identifies a user across tenants, for a session or a booking. */
export function getOwnerKey({ tenantHost, userId }) {
  return `${tenantHost}/${encodeURIComponent(userId)}`;
}
