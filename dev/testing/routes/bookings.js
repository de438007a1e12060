import { applyBooking } from '../../../src/domain/booking';

/**
 * Books each `localId` once into `server.stock` and appends it to `server.movements`.
 * A line is rejected with `server.bookingErrors[itemId]` while a test has set it.
 */
export function addBookingRoutes(server) {
  const resultsByLocalId = new Map();
  server.movements = [];
  server.bookingErrors = {};

  function bookLine(line) {
    const { localId, itemId } = line;
    if (server.bookingErrors[itemId]) {
      return { localId, erpRef: null, error: server.bookingErrors[itemId] };
    }
    for (const binId of [line.binId, line.targetBinId].filter(Boolean)) {
      server.stock[binId][itemId] = applyBooking(
        server.stock[binId][itemId] ?? 0,
        binId,
        line,
      );
    }
    server.movements.push(line);
    return {
      localId,
      erpRef: `movement-${server.movements.length}`,
      error: null,
    };
  }

  server.setHandler('POST /bookings', ({ body: { lines } }) => {
    for (const line of lines.filter(
      ({ localId }) => !resultsByLocalId.has(localId),
    )) {
      resultsByLocalId.set(line.localId, bookLine(line));
    }
    return {
      body: {
        results: lines.map(({ localId }) => resultsByLocalId.get(localId)),
      },
    };
  });
  server.setHandler('GET /bookings/:id', ({ id }) =>
    resultsByLocalId.has(id)
      ? { body: resultsByLocalId.get(id) }
      : { status: 404, body: { code: 'unknown_booking', message: 'Unknown.' } },
  );
}

/** Makes the server book and then drop the connection. Returns a function that ends the fault. */
export function dropBookingResponses(server) {
  return server.setHandler('POST /bookings', (request, handleRequest) => {
    handleRequest(request);
    throw new Error('The connection was reset.');
  });
}
