import { LabelTracker } from './LabelTracker';

const FRAME_INTERVAL_MS = 50;

let tracker;
let scans;

beforeEach(() => {
  tracker = new LabelTracker();
  scans = [];
});

function showCodes(codes, durationMs = 200) {
  for (let time = 0; time < durationMs; time += FRAME_INTERVAL_MS) {
    const code = tracker.processFrame(codes);
    if (code !== null) {
      scans.push(code);
    }
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
  }
}

test('a label held in view for 3 s counts once', () => {
  showCodes(['A'], 3000);

  expect(scans).toEqual(['A']);
});

test.each([
  [500, ['A']],
  [800, ['A', 'A']],
])('a label that returns after %i ms gives %j', (absentMs, expected) => {
  showCodes(['A']);
  showCodes([], absentMs);
  showCodes(['A']);

  expect(scans).toEqual(expected);
});

test.each([
  ['050000463916', '0050000463916'],
  ['00985234', '009800000524'],
])('%s that is also read as %s counts once', (firstCode, secondCode) => {
  showCodes([firstCode]);
  showCodes([secondCode], 2000);

  expect(scans).toEqual([firstCode]);
});

test('the next label counts at once', () => {
  showCodes(['A']);
  showCodes(['B']);

  expect(scans).toEqual(['A', 'B']);
});

test('of two labels in view only the central one counts, however the frames vary', () => {
  showCodes(['A', 'B']);
  showCodes(['B']);
  showCodes(['B', 'A'], 2000);

  expect(scans).toEqual(['A']);
});

test('the second label in view counts once the first has left', () => {
  showCodes(['A', 'B']);
  showCodes(['B'], 1000);

  expect(scans).toEqual(['A', 'B']);
});

test('a stall of the app does not count the label again', () => {
  showCodes(['A']);
  jest.advanceTimersByTime(5000);
  showCodes([], FRAME_INTERVAL_MS);
  showCodes(['A']);

  expect(scans).toEqual(['A']);
});

test('a restarted camera that needs a second to focus does not count the label again', () => {
  showCodes(['A']);
  tracker.handleCameraStart();
  showCodes([], 1000);
  showCodes(['A']);

  expect(scans).toEqual(['A']);
});
