import { searchSource } from '../../dev/testing/sourceFiles';
import { DEFAULT_LANGUAGE } from './languages';
import { resources } from './resources';

// Matches `code = "x"`, `"code": "x"`, `HTTPStatus.X, "x"` and the first argument of an error's constructor.
const SERVER_ERROR_CODE =
  /(?:(?:\bcode|_CODE)"? ?[=:]|(?:Error|Rejection|__init__)\(|HTTPStatus\.\w+,)\s*"([a-z_]+)"/g;
// Matches `code: 'x'`, `SOME_CODE = 'x'` and `'errors.x'`.
const APP_ERROR_CODE = /(?:\bcode: '|_CODE = '|'errors\.)([a-z_]+)'/g;

const CODES_WITHOUT_TEXT = [
  // The app shows the ERP's own message.
  'erp_rejected',
  // The app handles these itself.
  'invalid_cursor',
  'one_time_code_required',
  'stock_moved',
  'unknown_booking',
  // The server submits the line again.
  'stale_stock',
  // The app's requests cannot cause these.
  'message_id_conflict',
  'not_acceptable',
  'unsupported_media_type',
];

const raisedCodes = [
  ...searchSource('server', SERVER_ERROR_CODE),
  ...searchSource('src', APP_ERROR_CODE),
];
const listedCodes = [
  ...Object.keys(resources[DEFAULT_LANGUAGE].translation.errors),
  ...CODES_WITHOUT_TEXT,
];

test('every error code that a user can see has a text', () => {
  expect(raisedCodes.filter(code => !listedCodes.includes(code))).toEqual([]);
});

test('the server or the app raises every listed error code', () => {
  expect(listedCodes.filter(code => !raisedCodes.includes(code))).toEqual([]);
});
