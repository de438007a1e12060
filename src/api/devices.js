/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['DeviceRequest']} registration */
export function putDevice(client, registration) {
  return client.sendRequest({
    method: 'PUT',
    url: '/devices',
    data: registration,
  });
}
