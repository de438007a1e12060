import { countItem } from '../../../dev/testing/counting';
import {
  BEARING,
  BOLT,
  BOLT_BARCODE,
  GLOVES,
  GREASE,
} from '../../../dev/testing/fixtures';
import {
  pressControl,
  renderApp,
  WINDOW_SIZES,
} from '../../../dev/testing/renderApp';
import { scanCode } from '../../../dev/testing/scanner';
import {
  createServerWithLargeBin,
  queryLine,
} from '../../../dev/testing/stockTake';
import { startDevice } from '../../../dev/testing/TestDevice';
import * as lineLabel from './line/useLineLabel';

describe('filters', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
    await countItem(device, BOLT, 120);
    await countItem(device, BEARING, 17);
  });

  function listVisibleItems() {
    return [BOLT, GLOVES, GREASE, BEARING].filter(item => queryLine(item));
  }

  test.each([
    ['To count 2', [GLOVES, GREASE]],
    ['Differences 1', [BEARING]],
  ])('the tab "%s" shows only its lines', async (tabName, expectedItems) => {
    await renderApp(device);

    await pressControl('tab', tabName);

    expect(listVisibleItems()).toEqual(expectedItems);
  });

  test('a scanned line appears even if the tab excludes it', async () => {
    await renderApp(device);
    await pressControl('tab', 'To count 2');

    await scanCode(BOLT_BARCODE);

    expect(listVisibleItems()).toEqual([BOLT, GLOVES, GREASE]);
  });

  test('on a handheld, the progress bar shows only the uncounted lines', async () => {
    await renderApp(device, WINDOW_SIZES.handheld);

    await pressControl('switch', /2 of 4 counted/);

    expect(listVisibleItems()).toEqual([GLOVES, GREASE]);
  });
});

describe.each(['phone', 'tablet'])(
  'in a bin of 3,000 lines on a %s',
  layout => {
    // Each render of a line, collapsed or expanded, calls `useLineLabel` once.
    async function listLinesRenderedByScan(code) {
      const labelSpy = jest.spyOn(lineLabel, 'useLineLabel');
      await scanCode(code);
      const itemNumbers = labelSpy.mock.calls.map(([item]) => item.number);
      labelSpy.mockRestore();
      return itemNumbers;
    }

    beforeEach(async () => {
      const server = createServerWithLargeBin(3000);
      await renderApp(await startDevice({ server }), WINDOW_SIZES[layout]);
      await scanCode('N-2');
    });

    test('a repeated scan re-renders only its line', async () => {
      expect(await listLinesRenderedByScan('N-2')).toEqual(['N-2']);
    });

    test('a scan of another item re-renders only the old and the new active line', async () => {
      expect(await listLinesRenderedByScan('N-5')).toEqual(['N-2', 'N-5']);
    });
  },
);
