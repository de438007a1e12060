import { selectItemsById } from '../catalog/selectors';
import { selectSession } from '../session/selectors';
import { selectCurrentWarehouseId } from '../warehouses/selectors';
import { selectBinCode } from './archivedBinSelectors';
import { selectLineView } from './selectors';
import { selectSystemQty } from './stockSelectors';

// A draft names its user, who can sign out before it is stored.
function buildBaseDraft(state, { binId, itemId, item }) {
  const { tenantHost, userId, displayName } = selectSession(state);
  const { number, description, unit } =
    selectItemsById(state).get(itemId) ?? item;
  return {
    tenantHost,
    userId,
    userName: displayName,
    warehouseId: selectCurrentWarehouseId(state),
    binId,
    binCode: selectBinCode(state, binId),
    itemId,
    item: { number, description, unit },
    systemQty: selectSystemQty(state, binId, itemId),
  };
}

export function buildCountDraft(state, line) {
  const { binId, itemId, countId, countedQty, updatedAt } = line;
  return {
    ...buildBaseDraft(state, line),
    type: 'count',
    countId,
    quantity: countedQty,
    stockAsOf: selectLineView(state, itemId, binId).stockAsOf,
    countedAt: updatedAt,
  };
}

export function buildTransferDraft(state, transfer) {
  const { quantity, targetBinId } = transfer;
  return {
    ...buildBaseDraft(state, transfer),
    type: 'transfer',
    quantity,
    targetBinId,
    targetBinCode: selectBinCode(state, targetBinId),
    countedAt: new Date().toISOString(),
  };
}
