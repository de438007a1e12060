function buildItem(number, description, unit, barcodes, isTracked = false) {
  return {
    id: `item-${number}`,
    number,
    description,
    unit,
    barcodes,
    isTracked,
  };
}

function buildBin(code, label) {
  return {
    id: `bin-${code}`,
    warehouseId: 'warehouse-1',
    code,
    label,
    aisle: code[0],
  };
}

export const WAREHOUSES = [
  { id: 'warehouse-1', code: 'W01', name: 'Central warehouse' },
  { id: 'warehouse-2', code: 'W02', name: 'Spare parts' },
];

export const BOLT_BARCODE = '4006381333931';
export const GLOVE_BARCODE = '9521101530001';
export const GLOVE_PACK_BARCODE = '19521101530008';
export const TAPE_BARCODE = '8480000650672';

export const BOLT = buildItem('1001', 'Hex bolt M8 × 40, zinc', 'pcs', [
  { code: BOLT_BARCODE, packQty: 1 },
]);
export const GLOVES = buildItem('1002', 'Nitrile gloves, size L', 'pcs', [
  { code: GLOVE_BARCODE, packQty: 1 },
  { code: GLOVE_PACK_BARCODE, packQty: 12 },
]);
export const GREASE = buildItem('1020', 'Lithium grease', 'kg', []);
export const TAPE = buildItem('1027', 'Packing tape 48 mm, clear', 'pcs', [
  { code: TAPE_BARCODE, packQty: 1 },
]);
export const BEARING = buildItem('1033', 'Ball bearing 6204-2RS', 'pcs', []);
export const TRACKED_ADHESIVE = buildItem(
  '1090',
  'Epoxy adhesive',
  'pcs',
  [],
  true,
);
export const ITEMS = [BOLT, GLOVES, GREASE, TAPE, BEARING, TRACKED_ADHESIVE];

export const BIN_B07 = buildBin('B-07', 'Aisle B, shelf 7');
export const BIN_B08 = buildBin('B-08', 'Aisle B, shelf 8');
export const EMPTY_BIN = buildBin('C-02', 'Aisle C, shelf 2');
export const BINS = [BIN_B07, BIN_B08, EMPTY_BIN];

/** Returns the system quantities by bin id and item id. */
export function buildStock() {
  return {
    [BIN_B07.id]: {
      [BOLT.id]: 120,
      [GLOVES.id]: 40,
      [GREASE.id]: 0.3,
      [BEARING.id]: 18,
    },
    [BIN_B08.id]: { [BOLT.id]: 20, [TAPE.id]: 72, [TRACKED_ADHESIVE.id]: 6 },
    [EMPTY_BIN.id]: {},
  };
}
