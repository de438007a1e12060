import { DAY_MS } from '../../../src/domain/duration';
import { BIN_B07, BOLT, WAREHOUSES } from '../fixtures';

export const STATUS_ROUTE = 'GET /warehouses/:id/bin-statuses';
export const CONFIRMATION_ROUTE = 'POST /bins/:id/empty-confirmations';
export const PROGRESS_ROUTE = 'GET /warehouses/:id/count';
export const NEW_COUNT_ROUTE = 'POST /warehouses/:id/count';
export const REPORT_ROUTE = 'POST /warehouses/:id/count/report';

const getServerTime = () => new Date().toISOString();

export function buildSummary(countedLineCount, remainingLineCount = 0) {
  return { countedLineCount, remainingLineCount, countedAt: getServerTime() };
}

export function buildRecount(item = BOLT) {
  return {
    itemId: item.id,
    requestedBy: 'T. Reyes',
    requestedAt: getServerTime(),
  };
}

export function buildPresence(userId = 'operator2', displayName = 'J. Okafor') {
  return { userId, displayName, expiresInSeconds: 150 };
}

/** Builds a line of bin B-07, which held 120. `counts` is a list of `[countedBy, countedQty]`. */
export function buildDifference(item = BOLT, counts = [['M. Lind', 100]]) {
  return {
    binId: BIN_B07.id,
    binCode: BIN_B07.code,
    itemId: item.id,
    number: item.number,
    description: item.description,
    unit: item.unit,
    difference: counts.at(-1)[1] - 120,
    isRecountRequested: false,
    counts: counts.map(([countedBy, countedQty], index) => ({
      id: `count-${item.id}-${index}`,
      systemQty: counts[index - 1]?.[1] ?? 120,
      countedQty,
      countedBy,
      bookedAt: getServerTime(),
    })),
  };
}

export function publishEvent(server, event) {
  server.pushServices.forEach(push =>
    push.deliverEvent(WAREHOUSES[0].id, event),
  );
}

function mergeStatuses(statuses) {
  return {
    asOf: getServerTime(),
    summaries: statuses.map(status => status.summary),
    recounts: statuses.flatMap(status => status.recounts),
    presences: statuses.flatMap(status => status.presences),
  };
}

/** Replaces the status of `bin` and delivers it to the registered devices. */
export function publishBinStatus(
  server,
  { id: binId },
  { summary = { countedAt: null }, recounts = [], presences = [] },
) {
  const status = {
    summary: { binId, differenceCount: 0, ...summary },
    recounts: recounts.map(recount => ({ binId, ...recount })),
    presences: presences.map(presence => ({ binId, ...presence })),
  };
  server.binStatuses.set(binId, status);
  publishEvent(server, {
    type: 'binsChanged',
    stock: [],
    statuses: mergeStatuses([status]),
  });
}

function addStatusRoutes(server) {
  server.binStatuses = new Map();
  server.countStartedAt = new Date(Date.now() - 7 * DAY_MS).toISOString();

  server.setHandler(STATUS_ROUTE, ({ id }) => ({
    body: {
      ...mergeStatuses(
        id === WAREHOUSES[0].id ? [...server.binStatuses.values()] : [],
      ),
      countStartedAt: server.countStartedAt,
      isIncremental: false,
    },
  }));
  server.setHandler(CONFIRMATION_ROUTE, ({ id }) => {
    publishBinStatus(server, { id }, { summary: buildSummary(0) });
    return { status: 204 };
  });
  server.setHandler('PUT /presence', () => ({ status: 204 }));
  server.setHandler('DELETE /presence', () => ({ status: 204 }));
}

function addProgressRoutes(server) {
  server.differences = [buildDifference()];
  server.progress = {
    startedAt: null,
    binCount: 3,
    countedBinCount: 1,
    countedLineCount: 4,
    differenceCount: 1,
    aisles: [
      { aisle: 'B', binCount: 2, countedBinCount: 1, differingBinCount: 1 },
      { aisle: 'C', binCount: 1, countedBinCount: 0, differingBinCount: 0 },
    ],
  };

  server.setHandler(PROGRESS_ROUTE, () => ({
    body: { ...server.progress, asOf: getServerTime() },
  }));
  server.setHandler(
    'GET /warehouses/:id/count/differences',
    ({ query: { offset, limit } }) => ({
      body: {
        lines: server.differences.slice(offset, offset + limit),
        hasMore: server.differences.length > offset + limit,
      },
    }),
  );
  server.setHandler(NEW_COUNT_ROUTE, () => {
    server.progress.startedAt = getServerTime();
    return { status: 204 };
  });
  server.setHandler('POST /recounts', () => ({ status: 204 }));
  server.setHandler(REPORT_ROUTE, () => ({
    status: 202,
    body: { recipient: 't.reyes@example.com' },
  }));
}

export function addStocktakeRoutes(server) {
  addStatusRoutes(server);
  addProgressRoutes(server);
}
