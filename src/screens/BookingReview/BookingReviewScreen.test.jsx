import { screen } from '@testing-library/react-native';

import { BIN_LOCKED_ERROR, countItem } from '../../../dev/testing/counting';
import {
  BOLT,
  BOLT_BARCODE,
  GLOVES,
  GREASE,
  TAPE,
} from '../../../dev/testing/fixtures';
import {
  pressButton,
  renderApp,
  WINDOW_SIZES,
} from '../../../dev/testing/renderApp';
import { scanCode } from '../../../dev/testing/scanner';
import {
  createServerWithLargeBin,
  pressButtons,
  queryLine,
} from '../../../dev/testing/stockTake';
import { startDevice } from '../../../dev/testing/TestDevice';

async function openReview(device, windowSize) {
  await renderApp(device, windowSize);
  await pressButton(/^Bulk book/);
}

describe('with three counted lines and one uncounted line', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
    await countItem(device, BOLT, 120);
    await countItem(device, GLOVES, 36);
    await countItem(device, GREASE, 1.4);
  });

  test('the totals are per unit', async () => {
    await openReview(device);

    expect(
      screen.getByLabelText(
        'Total pcs: system 160, counted 156, difference −4',
      ),
    ).toBeVisible();
    expect(
      screen.getByLabelText(
        'Total kg: system 0.3, counted 1.4, difference +1.1',
      ),
    ).toBeVisible();
  });

  test('booking reports the booked and the skipped lines', async () => {
    await openReview(device);

    await pressButton('Book 3 lines');

    expect(screen.getByText('3 lines booked')).toBeVisible();
    expect(screen.getByText('1 uncounted line was skipped.')).toBeVisible();
  });

  test('an offline booking is reported as queued', async () => {
    await device.setIsOnline(false);
    await openReview(device);

    await pressButton('Book 3 lines');

    expect(screen.getByText('3 lines queued')).toBeVisible();
  });

  test('a rejected line is reported as failed', async () => {
    device.server.bookingErrors[BOLT.id] = BIN_LOCKED_ERROR;
    await openReview(device);

    await pressButton('Book 3 lines');

    expect(screen.getByText('1 line failed')).toBeVisible();
  });

  test('booking offers the next bin', async () => {
    await openReview(device);

    await pressButtons(['Book 3 lines', 'Next bin: B-08']);

    expect(queryLine(TAPE, 'Uncounted')).toBeVisible();
  });

  test('"Count 0" adds the skipped line to the table', async () => {
    await openReview(device);

    await pressButton('Count 0');

    expect(
      screen.getByLabelText(
        'Ball bearing 6204-2RS: system 18, counted 0, difference −18',
      ),
    ).toBeVisible();
  });

  test('a scan is refused', async () => {
    await openReview(device);

    await scanCode(BOLT_BARCODE);

    expect(
      screen.getByText(/^Scan not counted. Finish this step/),
    ).toBeOnTheScreen();
  });
});

describe('a large difference', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
    await countItem(device, GLOVES, 5);
    await openReview(device);
  });

  test('is marked in the table', () => {
    expect(screen.getByLabelText(/^Nitrile gloves, size L:/)).toHaveTextContent(
      /Large difference/,
    );
  });

  test('is not queued before its confirmation', async () => {
    await pressButton('Book 1 line');

    expect(screen.getByText('Book 1 large difference?')).toBeVisible();
    expect(device.server.movements).toEqual([]);
  });

  test('is booked after its confirmation', async () => {
    await pressButtons(['Book 1 line', 'Confirm and book']);

    expect(device.server.movements).toMatchObject([{ quantity: 5 }]);
  });
});

describe.each([
  { layout: 'handheld', visibleLineCount: 1 },
  { layout: 'phone', visibleLineCount: 3 },
])(
  'on a $layout, the note about skipped lines',
  ({ layout, visibleLineCount }) => {
    const NOTE = '1 uncounted line is skipped. It is listed at the end.';

    async function openReviewWithSkippedLine(countedLineCount) {
      const server = createServerWithLargeBin(countedLineCount + 1);
      const device = await startDevice({ server });
      for (const item of server.items.slice(1)) {
        await countItem(device, item, 1);
      }
      await openReview(device, WINDOW_SIZES[layout]);
    }

    test('is shown above a long table', async () => {
      await openReviewWithSkippedLine(visibleLineCount + 1);

      expect(screen.getByText(NOTE)).toBeVisible();
    });

    test('is omitted above a short table', async () => {
      await openReviewWithSkippedLine(visibleLineCount);

      expect(screen.queryByText(NOTE)).toBeNull();
    });
  },
);

test('more than 200 lines get a note about batches', async () => {
  const device = await startDevice({ server: createServerWithLargeBin(201) });
  for (const item of device.server.items) {
    await countItem(device, item, 1);
  }

  await openReview(device);

  expect(
    screen.getByText('More than 200 lines: they are sent in 2 batches.'),
  ).toBeVisible();
});
