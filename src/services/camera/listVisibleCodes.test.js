import { Dimensions, Platform } from 'react-native';

import { listVisibleCodes } from './listVisibleCodes';

const PORTRAIT = { width: 360, height: 640 };
const LANDSCAPE = { width: 640, height: 360 };
const SENSOR_SIZE = { width: 1280, height: 720 };
const VIEW_SIZE = { width: 360, height: 180 };

function buildBarcode(rawValue, x, y) {
  return {
    rawValue,
    boundingBox: { left: x - 50, right: x + 50, top: y - 20, bottom: y + 20 },
  };
}

function listCodes(barcodes, platform = 'android', screenSize = PORTRAIT) {
  Platform.OS = platform;
  jest.spyOn(Dimensions, 'get').mockReturnValue(screenSize);
  return listVisibleCodes(barcodes, SENSOR_SIZE, VIEW_SIZE);
}

test('orders the codes by their distance from the center', () => {
  const codes = listCodes([
    buildBarcode('third', 100, 640),
    buildBarcode('first', 370, 630),
    buildBarcode('second', 360, 740),
  ]);

  expect(codes).toEqual(['first', 'second', 'third']);
});

test.each([
  ['android', PORTRAIT, [60, 640], [360, 340]],
  ['android', LANDSCAPE, [60, 360], [640, 30]],
  ['ios', PORTRAIT, [640, 60], [340, 360]],
  ['ios', LANDSCAPE, [60, 360], [640, 30]],
])(
  'omits a code that the view crops on %s with the screen %j',
  (platform, screenSize, visiblePoint, croppedPoint) => {
    const barcodes = [
      buildBarcode('visible', ...visiblePoint),
      buildBarcode('cropped', ...croppedPoint),
    ];

    expect(listCodes(barcodes, platform, screenSize)).toEqual(['visible']);
  },
);

test('omits a barcode whose content is not text', () => {
  expect(listCodes([buildBarcode(undefined, 360, 640)])).toEqual([]);
});
