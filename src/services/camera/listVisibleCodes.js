import { Dimensions, Platform } from 'react-native';

/** Returns the distance in dp, on each axis, between the centers of `boundingBox` and the view. */
function calculateOffset(boundingBox, sensorSize, viewSize) {
  // The sensor's long side is its width, and is parallel to the screen's long side.
  const screen = Dimensions.get('screen');
  const isPortrait = screen.height > screen.width;
  const [frameWidth, frameHeight] = isPortrait
    ? [sensorSize.height, sensorSize.width]
    : [sensorSize.width, sensorSize.height];

  // ML Kit's coordinates refer to the upright frame on Android, and to the sensor on iOS.
  const boxX = (boundingBox.left + boundingBox.right) / 2;
  const boxY = (boundingBox.top + boundingBox.bottom) / 2;
  const [frameX, frameY] =
    isPortrait && Platform.OS === 'ios' ? [boxY, boxX] : [boxX, boxY];

  const scale = Math.max(
    viewSize.width / frameWidth,
    viewSize.height / frameHeight,
  );
  return {
    x: Math.abs(frameX - frameWidth / 2) * scale,
    y: Math.abs(frameY - frameHeight / 2) * scale,
  };
}

/**
 * Returns the values of the `barcodes` whose center is inside the view, nearest to its center first.
 * The view crops the frame, and a label that the user cannot see must not be counted.
 */
export function listVisibleCodes(barcodes, sensorSize, viewSize) {
  return barcodes
    .filter(barcode => barcode.rawValue)
    .map(barcode => ({
      code: barcode.rawValue,
      ...calculateOffset(barcode.boundingBox, sensorSize, viewSize),
    }))
    .filter(({ x, y }) => x < viewSize.width / 2 && y < viewSize.height / 2)
    .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y))
    .map(({ code }) => code);
}
