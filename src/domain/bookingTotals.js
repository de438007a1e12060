import { addQuantities } from './quantity';

/** Returns `{unit, systemQty, countedQty}` for each unit of `lines`, in order of appearance. */
export function sumByUnit(lines) {
  const totalsByUnit = new Map();
  for (const { item, systemQty, countedQty } of lines) {
    const total = totalsByUnit.get(item.unit);
    totalsByUnit.set(item.unit, {
      unit: item.unit,
      systemQty: addQuantities(total?.systemQty ?? 0, systemQty),
      countedQty: addQuantities(total?.countedQty ?? 0, countedQty),
    });
  }
  return [...totalsByUnit.values()];
}

export function countOutcomes(lines) {
  const countLines = isMatch => lines.filter(isMatch).length;
  return {
    matchCount: countLines(line => line.countedQty === line.systemQty),
    shortCount: countLines(line => line.countedQty < line.systemQty),
    overCount: countLines(line => line.countedQty > line.systemQty),
  };
}
