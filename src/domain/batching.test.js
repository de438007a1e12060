import { findNextBatch } from './batching';
import { UNSENT_STATUS } from './booking';

function buildBooking(binId, targetBinId = null) {
  return {
    ...UNSENT_STATUS,
    tenantHost: 'erp.example.com',
    binId,
    targetBinId,
    itemId: 'item-1',
  };
}

test('a transfer waits for an earlier count in its target bin', () => {
  const waitingCount = buildBooking('target');
  const outbox = [waitingCount, buildBooking('source', 'target')];

  expect(findNextBatch(outbox, booking => booking !== waitingCount)).toEqual(
    [],
  );
});

test.each(['source', 'target'])(
  'a count in the %s bin waits for an earlier transfer',
  binId => {
    const waitingTransfer = buildBooking('source', 'target');
    const outbox = [waitingTransfer, buildBooking(binId)];

    expect(
      findNextBatch(outbox, booking => booking !== waitingTransfer),
    ).toEqual([]);
  },
);

test('a batch holds one bin', () => {
  const outbox = [buildBooking('first'), buildBooking('second')];

  expect(findNextBatch(outbox, () => true)).toEqual([outbox[0]]);
});
