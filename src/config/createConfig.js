/**
 * Validates the build configuration.
 *
 * @param {{serverUrl: string, defaultTenantHost?: string}} options
 */
export function createConfig({ serverUrl, defaultTenantHost = '' }) {
  if (!/^https:\/\/[^\s/]+\S*$/i.test(serverUrl)) {
    throw new Error(
      `serverUrl must be an https:// URL, but is "${serverUrl}".`,
    );
  }
  return { serverUrl: serverUrl.replace(/\/+$/, ''), defaultTenantHost };
}
