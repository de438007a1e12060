// This module shares no code with the app, so that a defect there cannot hide itself here.

const QUANTITY_TOLERANCE = 0.0001;

function groupByKeys(values, listKeys) {
  const groups = new Map();
  for (const value of values) {
    for (const key of listKeys(value)) {
      groups.set(key, [...(groups.get(key) ?? []), value]);
    }
  }
  return groups;
}

function listLineKeys({ binId, targetBinId, itemId }) {
  return [binId, targetBinId].filter(Boolean).map(id => `${id}/${itemId}`);
}

function calculateQuantityError({ entry, quantity, quantityChange }) {
  switch (entry.type) {
    case 'correction':
      return quantityChange - (entry.quantity - entry.previousQty);
    case 'transfer':
      return quantityChange + entry.quantity;
    default:
      return quantity - entry.quantity;
  }
}

function differsFromEntry(movement) {
  return (
    movement.type !== movement.entry.type ||
    listLineKeys(movement).join() !== listLineKeys(movement.entry).join() ||
    Math.abs(calculateQuantityError(movement)) > QUANTITY_TOLERANCE
  );
}

/** Returns the movements of one bin and item that a later entry of their device has overtaken. */
function findOvertakenMovements(lineMovements) {
  // A discarded booking no longer holds back later ones, and its request can still arrive.
  const movements = lineMovements.filter(
    ({ entry }) => entry && entry.outcome !== 'discardedWithWarning',
  );
  return movements.filter(({ entry }, position) =>
    movements
      .slice(0, position)
      .some(
        earlier =>
          earlier.entry.deviceId === entry.deviceId &&
          earlier.entry.index > entry.index,
      ),
  );
}

/** Returns the movements of one bin and item that were overwritten by a count made before them. */
function findErasedMovements(lineMovements) {
  return lineMovements.filter(
    (movement, position) =>
      movement.quantityChange !== 0 &&
      lineMovements
        .slice(position + 1)
        .some(
          ({ entry }) =>
            entry?.type === 'count' &&
            entry.deviceId !== movement.entry?.deviceId &&
            entry.observedAt < Date.parse(movement.occurredAt),
        ),
  );
}

/**
 * Compares what operators entered with the ERP's movements, oldest first. Returns the entries or
 * movements that violate each guarantee.
 *
 * @param {import('./EntryLog').Entry[]} entries
 */
export function auditMovements(entries, erpMovements) {
  const entriesByLocalId = groupByKeys(entries, entry => entry.localIds);
  const movements = erpMovements.map(movement => ({
    ...movement,
    entry: entriesByLocalId.get(movement.localId)?.[0],
  }));
  const entryMovements = movements.filter(({ entry }) => entry);
  const movementsByEntry = groupByKeys(entryMovements, ({ entry }) => [entry]);
  const lines = [...groupByKeys(movements, listLineKeys).values()];

  return {
    lost: entries.filter(
      entry => entry.outcome === 'booked' && !movementsByEntry.has(entry),
    ),
    doubled: movements.filter(
      movement =>
        movement.localId !== null &&
        movement !== movementsByEntry.get(movement.entry)?.[0],
    ),
    outOfOrder: [...new Set(lines.flatMap(findOvertakenMovements))],
    wrongQuantity: entryMovements.filter(differsFromEntry),
    picksErased: [...new Set(lines.flatMap(findErasedMovements))],
    bookedDespiteDiscard: entryMovements.filter(
      ({ entry }) => entry.outcome === 'discarded',
    ),
  };
}
