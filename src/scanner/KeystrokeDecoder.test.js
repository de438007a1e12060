import { BOLT_BARCODE, TAPE_BARCODE } from '../../dev/testing/fixtures';
import { KeystrokeDecoder } from './KeystrokeDecoder';

const KNOWN_CODES = [BOLT_BARCODE, TAPE_BARCODE, 'B-07'];
const SCANNER_GAP_MS = 10;
const HUMAN_GAP_MS = 130;

let decoder;
let events;

function createDecoder({ acceptsKeys }) {
  events = [];
  decoder = new KeystrokeDecoder({
    sendScan: code => events.push(`scan ${code}`),
    sendKey: key => acceptsKeys && events.push(key),
    acceptsKeys: () => acceptsKeys,
    isKnownCode: code => KNOWN_CODES.includes(code),
  });
}

function typeText(text, gapMs = SCANNER_GAP_MS) {
  for (const character of text) {
    decoder.addText(character);
    jest.advanceTimersByTime(gapMs);
  }
}

describe.each([
  ['with', true],
  ['without', false],
])('%s a keypad', (_name, acceptsKeys) => {
  beforeEach(() => createDecoder({ acceptsKeys }));

  test.each(['\n', '\t', '\r\n'])(
    'a burst that ends in %j is only a scan',
    suffix => {
      typeText(BOLT_BARCODE + suffix);

      expect(events).toEqual([`scan ${BOLT_BARCODE}`]);
    },
  );

  test('a burst without a suffix is a scan after a second', () => {
    typeText(BOLT_BARCODE);
    jest.advanceTimersByTime(1000);

    expect(events).toEqual([`scan ${BOLT_BARCODE}`]);
  });

  test('ten trigger pulls 150 ms apart are ten scans', () => {
    for (let index = 0; index < 10; index += 1) {
      decoder.addText(`${BOLT_BARCODE}\n`);
      jest.advanceTimersByTime(150);
    }

    expect(events).toEqual(Array(10).fill(`scan ${BOLT_BARCODE}`));
  });

  test('two scans in one text change stay in order', () => {
    decoder.addText(`${TAPE_BARCODE}\n${BOLT_BARCODE}\n`);

    expect(events).toEqual([`scan ${TAPE_BARCODE}`, `scan ${BOLT_BARCODE}`]);
  });

  test.each([
    [1, 150],
    [2, 150],
    [7, 600],
    [13, 600],
  ])(
    'a stall after %i characters for %i ms leaves one scan',
    (index, stallMs) => {
      typeText(TAPE_BARCODE.slice(0, index));
      jest.advanceTimersByTime(stallMs);
      typeText(`${TAPE_BARCODE.slice(index)}\n`);

      expect(events).toEqual([`scan ${TAPE_BARCODE}`]);
    },
  );

  test('an unknown code that stalls after its first digit stays whole', () => {
    typeText('4', 150);
    typeText('012345000993\n');

    expect(events).toEqual(['scan 4012345000993']);
  });

  test.each([BOLT_BARCODE, 'B-07'])(
    '%s from a slow scanner is a scan',
    code => {
      typeText(`${code}\n`, 100);

      expect(events).toEqual([`scan ${code}`]);
    },
  );

  test('a stray letter does not join the next scan', () => {
    typeText('x', 500);
    typeText(`${BOLT_BARCODE}\n`);

    expect(events).toEqual([`scan ${BOLT_BARCODE}`]);
  });
});

describe('typing with a keypad', () => {
  beforeEach(() => createDecoder({ acceptsKeys: true }));

  test('keys at human speed are keys', () => {
    typeText('3*1,5\n', HUMAN_GAP_MS);

    expect(events).toEqual(['3', '*', '1', ',', '5', 'Enter']);
  });

  test('two keys pressed almost together are keys', () => {
    typeText('12');
    jest.advanceTimersByTime(200);

    expect(events).toEqual(['1', '2']);
  });

  test('Backspace follows the keys before it', () => {
    typeText('12', HUMAN_GAP_MS);
    decoder.pressBackspace();

    expect(events).toEqual(['1', '2', 'Backspace']);
  });

  test.each([80, 400])(
    'a digit typed %i ms before a scan stays a key',
    gapMs => {
      typeText('5', gapMs);
      typeText(`${BOLT_BARCODE}\n`);

      expect(events).toEqual(['5', `scan ${BOLT_BARCODE}`]);
    },
  );
});

describe('typing without a keypad', () => {
  beforeEach(() => createDecoder({ acceptsKeys: false }));

  test('corrected text and Enter is a scan', () => {
    typeText('1009', 800);
    decoder.pressBackspace();
    typeText('1\n', 800);

    expect(events).toEqual(['scan 1001']);
  });

  test('abandoned text is dropped', () => {
    typeText('9', 10000);
    typeText('1001\n', 800);

    expect(events).toEqual(['scan 1001']);
  });

  test('Enter alone does nothing', () => {
    decoder.pressEnter();

    expect(events).toEqual([]);
  });
});
