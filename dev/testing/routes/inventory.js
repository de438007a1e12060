import { BINS, ITEMS } from '../fixtures';

export const CATALOG_ROUTE = 'GET /warehouses/:id/catalog';
export const STOCK_ROUTE = 'GET /bins/:id/stock';

const MAX_SEARCH_RESULTS = 50;

/** Returns the last page of a catalog download, with `fields` in place of the defaults. */
export function buildCatalogPage(fields) {
  return {
    bins: [],
    items: [],
    stock: [],
    deletedBinIds: [],
    deletedItemIds: [],
    cursor: 'end',
    hasMore: false,
    remainingCount: 0,
    stockAsOf: new Date().toISOString(),
    ...fields,
  };
}

/** Serves the bins as the first quarter of the download, and `handleNextPage` afterwards. */
export function splitCatalog(
  server,
  handleNextPage = () => new Promise(() => {}),
) {
  const firstPage = buildCatalogPage({
    bins: BINS,
    cursor: 'second-page',
    hasMore: true,
    remainingCount: 3 * BINS.length,
  });
  return server.setHandler(CATALOG_ROUTE, ({ query }) =>
    query.cursor ? handleNextPage() : { body: firstPage },
  );
}

function isSearchMatch({ number, description, barcodes }, query) {
  const text = `${number} ${description}`.toLowerCase();
  const words = query.toLowerCase().split(' ');
  return (
    barcodes.some(({ code }) => code === query) ||
    words.every(word => text.includes(word))
  );
}

/** Serves `server.bins`, `server.items` and `server.stock`, which a test can change. */
export function addInventoryRoutes(server) {
  server.bins = [...BINS];
  server.items = [...ITEMS];

  const getQuantity = (binId, itemId) => server.stock[binId]?.[itemId] ?? 0;

  function buildStockRow({ id: binId }) {
    const itemIds = Object.keys(server.stock[binId] ?? {}).filter(
      itemId => getQuantity(binId, itemId) !== 0,
    );
    return {
      binId,
      stockAsOf: new Date(),
      itemIds,
      quantities: itemIds.map(itemId => getQuantity(binId, itemId)),
    };
  }

  server.setHandler(CATALOG_ROUTE, ({ id }) => {
    const bins = server.bins.filter(({ warehouseId }) => warehouseId === id);
    const stock = bins.map(buildStockRow);
    return { body: buildCatalogPage({ bins, items: server.items, stock }) };
  });
  server.setHandler(STOCK_ROUTE, ({ id: binId }) => ({
    body: {
      stockAsOf: new Date(),
      lines: server.items
        .filter(({ id }) => getQuantity(binId, id) !== 0)
        .map(({ id, ...fields }) => ({
          ...fields,
          binId,
          itemId: id,
          systemQty: getQuantity(binId, id),
        })),
    },
  }));
  server.setHandler('GET /items', ({ query: { q, binId } }) => ({
    body: server.items
      .filter(item => isSearchMatch(item, q))
      .map(item => ({ ...item, systemQty: getQuantity(binId, item.id) }))
      .sort((first, second) => !first.systemQty - !second.systemQty)
      .slice(0, MAX_SEARCH_RESULTS),
  }));
}
