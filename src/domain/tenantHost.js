/**
 * Reduces an ERP address as typed to its host and port.
 *
 * @returns {string | null} null if `address` has a scheme other than HTTPS.
 */
export function normalizeTenantHost(address) {
  const [, scheme = 'https', host] = address
    .replace(/\s/g, '')
    .toLowerCase()
    .match(/^(?:([a-z][a-z0-9+.-]*):\/\/)?([^/?#]*)/);
  return scheme === 'https' ? host.replace(/:443$/, '') : null;
}
