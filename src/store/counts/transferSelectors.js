import { addQuantities } from '../../domain/quantity';
import { selectLineView } from './selectors';
import { selectSystemQty } from './stockSelectors';

/**
 * What a transfer does in one of its two bins.
 *
 * @typedef {object} TransferSide
 * @property {string} binId
 * @property {number} systemQty
 * @property {number} currentQty The unbooked count, or else `systemQty`.
 * @property {boolean} isCounted Whether the bin's line has a count, booked or not.
 * @property {number | null} precedingCountQty The count that is booked before the transfer.
 * @property {number | null} followingCountQty The count that is booked after the transfer.
 * @property {number} newQty
 */

function selectUnchangedSide(state, binId, itemId) {
  const view = selectLineView(state, itemId, binId);
  const systemQty = selectSystemQty(state, binId, itemId);
  const unbookedQty = view.state === 'counted' ? view.countedQty : null;
  const currentQty = unbookedQty ?? systemQty;
  return {
    binId,
    systemQty,
    currentQty,
    isCounted: view.countedQty !== null,
    precedingCountQty: unbookedQty,
    followingCountQty: null,
  };
}

/** @returns {TransferSide} A new object on each call. */
export function selectTransferSource(state, { binId, itemId, quantity }) {
  const side = selectUnchangedSide(state, binId, itemId);
  return { ...side, newQty: addQuantities(side.currentQty, -quantity) };
}

/**
 * With `isCountedInTarget`, the target's count includes the moved goods, and adding them would
 * double them. An unbooked count is then booked without them. A booked count has already added
 * them to the stock, so it is booked again after the transfer.
 *
 * @returns {TransferSide} A new object on each call.
 */
export function selectTransferTarget(state, transfer) {
  const { targetBinId, itemId, quantity, isCountedInTarget } = transfer;
  const side = selectUnchangedSide(state, targetBinId, itemId);
  if (!isCountedInTarget || !side.isCounted) {
    return { ...side, newQty: addQuantities(side.currentQty, quantity) };
  }

  // The device's stock lacks a booked count until the next refresh, so the line decides.
  const { countedQty } = selectLineView(state, itemId, targetBinId);
  const newQty = Math.max(countedQty, quantity);
  return side.precedingCountQty === null
    ? { ...side, newQty, followingCountQty: newQty }
    : { ...side, newQty, precedingCountQty: addQuantities(newQty, -quantity) };
}
