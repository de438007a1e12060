import { findQuantityError, stepQuantity } from '../../domain/quantity';
import { matchScan } from '../../domain/scanMatching';
import { QUANTITY_ERROR_KEYS } from '../../i18n/textKeys';
import {
  selectItemsById,
  selectScanIndex,
} from '../../store/catalog/selectors';
import { selectSystemQty } from '../../store/counts/stockSelectors';

/**
 * The payload of `transferStock`, while it is being entered.
 *
 * @typedef {object} TransferForm
 * @property {string | null} itemId
 * @property {number} quantity
 * @property {string} binId
 * @property {string | null} targetBinId
 * @property {boolean} isCountedInTarget
 */

/** @typedef {{changes: Partial<TransferForm>} | {errorKey: string}} FormUpdate */

/**
 * `field` is 'binId' or 'targetBinId'.
 * @returns {FormUpdate}
 */
export function planBinChange(form, field, binId) {
  const otherBinId = field === 'binId' ? form.targetBinId : form.binId;
  if (binId === otherBinId) {
    return { errorKey: 'moveStock.errors.sameBin' };
  }
  const isNewTarget = field === 'targetBinId' && binId !== form.targetBinId;
  const isCountedInTarget = form.isCountedInTarget && !isNewTarget;
  return { changes: { [field]: binId, isCountedInTarget } };
}

/** @returns {FormUpdate} */
export function planItemChange(item, quantity) {
  if (item.isTracked) {
    return { errorKey: 'moveStock.errors.trackedItem' };
  }
  const quantityError = findQuantityError(quantity, item.unit);
  return quantityError
    ? { errorKey: QUANTITY_ERROR_KEYS[quantityError] }
    : { changes: { itemId: item.id, quantity } };
}

/** Returns the one of `matches` that the form can mean, or null. */
function selectIntendedMatch(state, form, matches) {
  if (form.itemId !== null) {
    return matches.find(({ itemId }) => itemId === form.itemId) ?? null;
  }
  const candidates =
    matches.length === 1
      ? matches
      : matches.filter(
          ({ itemId }) => selectSystemQty(state, form.binId, itemId) > 0,
        );
  return candidates.length === 1 ? candidates[0] : null;
}

/**
 * An item's barcode adds to the quantity. A bin's label sets the source until an item is chosen,
 * and then the target.
 * @returns {FormUpdate}
 */
export function planScan(state, form, code) {
  const result = matchScan(selectScanIndex(state), code);
  const hasItem = form.itemId !== null;
  if (result.type === 'unknown') {
    return { errorKey: 'moveStock.errors.unknownCode' };
  }
  if (result.type === 'bin') {
    return planBinChange(form, hasItem ? 'targetBinId' : 'binId', result.binId);
  }

  const match = selectIntendedMatch(state, form, result.matches ?? [result]);
  if (match === null) {
    return {
      errorKey: hasItem
        ? 'moveStock.errors.otherItem'
        : 'moveStock.errors.sharedBarcode',
    };
  }
  return planItemChange(
    selectItemsById(state).get(match.itemId),
    stepQuantity(form.quantity, match.quantity),
  );
}
