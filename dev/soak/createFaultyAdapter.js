import { setTimeout as sleep } from 'node:timers/promises';

import { createHttpAdapter } from '../headless/createHttpAdapter';

const MAX_REQUEST_DELAY_MS = 1500;

/** Returns a device's axios adapter, which loses and delays booking requests. */
export function createFaultyAdapter(faults) {
  const sendRequest = createHttpAdapter();
  const sendAndDropResponse = request =>
    sendRequest(request).then(
      ({ status }) => status === 200,
      () => false,
    );

  async function sendBookings(request, closeConnection) {
    const isFaulty = await faults.injectDueFault({
      droppedAppRequest: () => true,
      droppedAppResponse: () => sendAndDropResponse(request),
      // The device gets its error first, so this request races with the resend.
      delayedAppRequest: async random => {
        closeConnection();
        await sleep(random.drawInteger(0, MAX_REQUEST_DELAY_MS));
        return sendAndDropResponse(request);
      },
    });
    return isFaulty ? closeConnection() : sendRequest(request);
  }

  return request => {
    if (request.url !== '/bookings') {
      return sendRequest(request);
    }
    return new Promise((resolve, reject) => {
      const closeConnection = () =>
        reject(new Error('An injected fault closed the connection.'));
      sendBookings(request, closeConnection).then(resolve, reject);
    });
  };
}
