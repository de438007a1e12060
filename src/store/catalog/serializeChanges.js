import { splitIntoChunks } from '../../domain/chunks';

const ROWS_PER_VALUE = 1000;
// Android cannot read a value over 2 MB, and a UTF-16 code unit takes up to three bytes.
const MAX_VALUE_LENGTH = 300_000;

function* serializeRows(field, rows) {
  const json = JSON.stringify({ [field]: rows });
  if (json.length <= MAX_VALUE_LENGTH || rows.length === 1) {
    yield json;
    return;
  }
  const middleIndex = Math.ceil(rows.length / 2);
  yield* serializeRows(field, rows.slice(0, middleIndex));
  yield* serializeRows(field, rows.slice(middleIndex));
}

/** Splits `changes` into smaller changes, and yields each as JSON that fits one stored value. */
export function* serializeChanges(changes) {
  for (const [field, rows] of Object.entries(changes)) {
    for (const chunk of splitIntoChunks(rows, ROWS_PER_VALUE)) {
      yield* serializeRows(field, chunk);
    }
  }
}
