import { CopyOnWriteMap } from './CopyOnWriteMap';

/**
 * The device's copy of one warehouse. A Map or a value keeps its reference until it changes.
 *
 * @typedef {object} Tables
 * @property {Map<string, Schemas['Bin']>} binsById
 * @property {Map<string, Schemas['Item']>} itemsById
 * @property {Map<string, StockEntry>} stockByBinId
 *
 * @typedef {{stock: {quantities: Map<string, number>}, stockAsOf: string}} StockEntry
 * @typedef {Partial<Pick<Schemas['CatalogPage'],
 *   'bins' | 'items' | 'stock' | 'deletedBinIds' | 'deletedItemIds'>>} Changes
 * @typedef {import('../../api/schema').components['schemas']} Schemas
 */

export function createEmptyTables() {
  return { binsById: new Map(), itemsById: new Map(), stockByBinId: new Map() };
}

export function isEarlier(time, otherTime) {
  return Date.parse(time) < Date.parse(otherTime);
}

/** Returns only the item's own fields of a stock line or a search result. */
export function toItem({ id, number, description, unit, barcodes, isTracked }) {
  return { id, number, description, unit, barcodes, isTracked };
}

export function isChangedRow(rowsById, row) {
  const storedRow = rowsById.get(row.id);
  return !storedRow || JSON.stringify(storedRow) !== JSON.stringify(row);
}

function mergeRows(rowsById, rows = [], deletedIds = []) {
  deletedIds.forEach(id => rowsById.delete(id));
  rows
    .filter(row => isChangedRow(rowsById, row))
    .forEach(row => rowsById.set(row.id, row));
}

function isSameStock(stock, { itemIds, quantities }) {
  return (
    stock.quantities.size === itemIds.length &&
    itemIds.every((id, index) => stock.quantities.get(id) === quantities[index])
  );
}

function createStock({ itemIds, quantities }) {
  const stock = { quantities: new Map() };
  itemIds.forEach((id, index) => stock.quantities.set(id, quantities[index]));
  return stock;
}

function mergeStockRow(stockByBinId, row) {
  const entry = stockByBinId.get(row.binId);
  if (entry && isEarlier(row.stockAsOf, entry.stockAsOf)) {
    return;
  }
  stockByBinId.set(row.binId, {
    stock:
      entry && isSameStock(entry.stock, row) ? entry.stock : createStock(row),
    stockAsOf: row.stockAsOf,
  });
}

/**
 * Applies `changesList` in order, and copies each Map at most once.
 * @param {Tables} tables
 * @param {Changes[]} changesList
 */
export function mergeChanges(tables, changesList) {
  const binsById = new CopyOnWriteMap(tables.binsById);
  const itemsById = new CopyOnWriteMap(tables.itemsById);
  const stockByBinId = new CopyOnWriteMap(tables.stockByBinId);
  for (const changes of changesList) {
    mergeRows(binsById, changes.bins, changes.deletedBinIds);
    mergeRows(itemsById, changes.items, changes.deletedItemIds);
    changes.stock?.forEach(row => mergeStockRow(stockByBinId, row));
    changes.deletedBinIds?.forEach(id => stockByBinId.delete(id));
  }
  return {
    binsById: binsById.result,
    itemsById: itemsById.result,
    stockByBinId: stockByBinId.result,
  };
}

function patchStock(stock, lines) {
  const quantities = new CopyOnWriteMap(stock.quantities);
  for (const { itemId, systemQty } of lines) {
    if (systemQty === 0) {
      quantities.delete(itemId);
    } else if (systemQty !== quantities.get(itemId)) {
      quantities.set(itemId, systemQty);
    }
  }
  return quantities.result === stock.quantities
    ? stock
    : { quantities: quantities.result };
}

/** Applies single lines. `stockAsOf` stays, since the bins' other lines were not read again. */
export function mergeStockPatches(tables, patches) {
  const stockByBinId = new CopyOnWriteMap(tables.stockByBinId);
  for (const { binId, lines } of patches) {
    const entry = stockByBinId.get(binId);
    const knownLines = lines.filter(line => tables.itemsById.has(line.itemId));
    stockByBinId.set(binId, {
      ...entry,
      stock: patchStock(entry.stock, knownLines),
    });
  }
  return { ...tables, stockByBinId: stockByBinId.result };
}

/** Returns the changes that turn empty tables into `tables`. */
export function toChanges({ binsById, itemsById, stockByBinId }) {
  return {
    bins: [...binsById.values()],
    items: [...itemsById.values()],
    stock: [...stockByBinId].map(([binId, { stock, stockAsOf }]) => ({
      binId,
      stockAsOf,
      itemIds: [...stock.quantities.keys()],
      quantities: [...stock.quantities.values()],
    })),
  };
}
