import { addQuantities } from '../../domain/quantity';
import { selectBinsById } from '../catalog/selectors';
import { selectLineView } from './selectors';
import { selectSystemQty } from './stockSelectors';

/**
 * What a transfer does in one of its two bins.
 *
 * @typedef {object} TransferSide
 * @property {string} binId
 * @property {number} systemQty
 * @property {number} currentQty The unbooked count, or else `systemQty`.
 * @property {boolean} isCounted Whether `currentQty` is the user's count, booked or not.
 * @property {number | null} precedingCountQty The count that is booked before the transfer.
 * @property {number | null} followingCountQty The count that is booked after the transfer.
 * @property {number} newQty
 */

// A bin that the ERP has just archived is no longer in the catalog. The server rejects its booking.
export const selectBinCode = (state, binId) =>
  selectBinsById(state).get(binId)?.code ?? binId;

function selectUnchangedSide(state, binId, itemId) {
  const view = selectLineView(state, itemId, binId);
  const systemQty = selectSystemQty(state, binId, itemId);
  const unbookedQty = view.state === 'counted' ? view.countedQty : null;
  const currentQty = unbookedQty ?? systemQty;
  return {
    binId,
    systemQty,
    currentQty,
    isCounted: view.state !== 'failed' && view.countedQty === currentQty,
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

  const newQty = Math.max(side.currentQty, quantity);
  return side.precedingCountQty === null
    ? { ...side, newQty, followingCountQty: newQty }
    : { ...side, newQty, precedingCountQty: addQuantities(newQty, -quantity) };
}
