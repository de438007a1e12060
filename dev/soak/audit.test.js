import { auditMovements } from './audit';

// The histories are model-written. Times are milliseconds since 1970.
const LINE = { binId: 'B-07', itemId: '1001' };

function buildEntry(index, fields) {
  return {
    ...LINE,
    deviceId: 'device-1',
    index,
    type: 'count',
    quantity: 20,
    observedAt: 1000,
    localIds: [`id-${index}`],
    outcome: 'booked',
    ...fields,
  };
}

function buildMovement(entry, fields) {
  return {
    type: entry.type,
    binId: entry.binId,
    itemId: entry.itemId,
    targetBinId: entry.targetBinId ?? null,
    localId: entry.localIds[0],
    quantity: entry.quantity,
    quantityChange: -2,
    occurredAt: new Date(3000).toISOString(),
    ...fields,
  };
}

function buildPick(time) {
  const occurredAt = new Date(time).toISOString();
  return { ...LINE, localId: null, quantityChange: -5, occurredAt };
}

function listViolations(entries, movements) {
  return Object.entries(auditMovements(entries, movements)).flatMap(
    ([name, records]) => records.map(() => name),
  );
}

const COUNT = buildEntry(0);
const LATER_COUNT = buildEntry(1, { quantity: 21 });
const CORRECTION = buildEntry(2, {
  type: 'correction',
  quantity: 18,
  previousQty: 20,
});
const INCOMING_TRANSFER = buildEntry(3, {
  type: 'transfer',
  binId: 'B-08',
  targetBinId: 'B-07',
  quantity: 2,
});

test('a correct history has no violations', () => {
  const entries = [COUNT, LATER_COUNT, CORRECTION, INCOMING_TRANSFER];
  const movements = entries.map(entry => buildMovement(entry));

  expect(listViolations(entries, movements)).toEqual([]);
});

test('an entry without a movement is lost', () => {
  expect(listViolations([COUNT], [])).toEqual(['lost']);
});

test.each(['discarded', 'discardedWithWarning'])(
  'an entry with the outcome %s needs no movement',
  outcome => {
    expect(listViolations([{ ...COUNT, outcome }], [])).toEqual([]);
  },
);

test('an entry that was discarded without a warning must have no movement', () => {
  const entry = { ...COUNT, outcome: 'discarded' };

  expect(listViolations([entry], [buildMovement(entry)])).toEqual([
    'bookedDespiteDiscard',
  ]);
});

test.each([
  ['the same localId', 'id-0'],
  ['the localId of a retry', 'id-retry'],
  ['a localId that the log lacks', 'id-unknown'],
])('a second movement with %s is doubled', (_name, localId) => {
  const entry = { ...COUNT, localIds: ['id-0', 'id-retry'] };
  const movements = [buildMovement(entry), buildMovement(entry, { localId })];

  expect(listViolations([entry], movements)).toEqual(['doubled']);
});

test.each([
  ['count', LATER_COUNT],
  ['transfer into its bin', INCOMING_TRANSFER],
])('a count that follows a later %s is out of order', (_name, laterEntry) => {
  const movements = [buildMovement(laterEntry), buildMovement(COUNT)];

  expect(listViolations([COUNT, laterEntry], movements)).toEqual([
    'outOfOrder',
  ]);
});

test('entries of different items can arrive in any order', () => {
  const laterEntry = { ...LATER_COUNT, itemId: '1002' };
  const movements = [buildMovement(laterEntry), buildMovement(COUNT)];

  expect(listViolations([COUNT, laterEntry], movements)).toEqual([]);
});

test.each([
  ['count', COUNT, { quantity: 20.001 }],
  ['correction', CORRECTION, { quantityChange: 3 }],
  ['transfer', INCOMING_TRANSFER, { quantityChange: -4 }],
  ['transfer', INCOMING_TRANSFER, { targetBinId: 'B-09' }],
])(
  'a movement that differs from its %s has a wrong quantity',
  (_name, entry, fields) => {
    expect(listViolations([entry], [buildMovement(entry, fields)])).toEqual([
      'wrongQuantity',
    ]);
  },
);

test('a pick between a count and its movement is erased', () => {
  const movements = [buildPick(2000), buildMovement(COUNT)];

  expect(listViolations([COUNT], movements)).toEqual(['picksErased']);
});

test('picks before a count and after its movement are not erased', () => {
  const movements = [buildPick(500), buildMovement(COUNT), buildPick(4000)];

  expect(listViolations([COUNT], movements)).toEqual([]);
});

test("another device's transfer is erased like a pick", () => {
  const transfer = { ...INCOMING_TRANSFER, deviceId: 'device-2' };
  const movements = [buildMovement(transfer), buildMovement(COUNT)];

  expect(listViolations([COUNT, transfer], movements)).toEqual(['picksErased']);
});
