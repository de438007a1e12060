/**
 * What one user has entered for one item in one bin. Whether it is queued, booked or failed is
 * not stored: it follows from the booking with the same `countId`, so the two cannot disagree.
 *
 * @typedef {object} CountLine
 * @property {string} ownerKey
 * @property {string} binId
 * @property {string} itemId
 * @property {object} item A copy of the catalog's item, for when the catalog no longer has it.
 * @property {object | null} bin A copy of the catalog's bin, for the same reason.
 * @property {number | null} countedQty
 * @property {string | null} countId A new id for each change of `countedQty`.
 * @property {string | null} stockAsOf The bin's `stockAsOf` when the count began.
 * @property {string | null} updatedAt
 * @property {number | null} addedAt A timestamp, if the item was not expected in the bin.
 */

// A bin's lines are partitioned by item id. A scan then copies and sums one small partition,
// so its cost does not grow with the bin.
const PARTITION_COUNT = 64;

export const EMPTY_BIN_COUNTS = {
  partitions: Array(PARTITION_COUNT).fill([]),
  addedItemIds: [],
};

export const UNCOUNTED_FIELDS = {
  countedQty: null,
  countId: null,
  stockAsOf: null,
  updatedAt: null,
};

export function getBinKey({ ownerKey, binId }) {
  return `${ownerKey}/${encodeURIComponent(binId)}`;
}

export function getPartitionIndex(itemId) {
  let hash = 0;
  for (let index = 0; index < itemId.length; index++) {
    hash = (hash * 11 + itemId.charCodeAt(index)) % PARTITION_COUNT;
  }
  return hash;
}

/** @returns {CountLine | null} */
export function findLine({ partitions }, itemId) {
  return (
    partitions[getPartitionIndex(itemId)].find(
      line => line.itemId === itemId,
    ) ?? null
  );
}

/** @returns {CountLine[]} */
export function listLines({ partitions }) {
  return partitions.flat();
}

function updateAddedItemIds(binCounts, itemId, line) {
  const { addedItemIds } = binCounts;
  if (line === null) {
    return addedItemIds.filter(id => id !== itemId);
  }
  const isNewRow =
    line.addedAt !== null && findLine(binCounts, itemId) === null;
  return isNewRow ? [...addedItemIds, itemId] : addedItemIds;
}

/** Returns a copy of `binCounts` in which `itemId` has `line`, or no line if `line` is null. */
export function replaceLine(binCounts, itemId, line) {
  const index = getPartitionIndex(itemId);
  const partitions = [...binCounts.partitions];
  partitions[index] = partitions[index]
    .filter(other => other.itemId !== itemId)
    .concat(line ?? []);

  return {
    partitions,
    addedItemIds: updateAddedItemIds(binCounts, itemId, line),
  };
}
