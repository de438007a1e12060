import { useWindowDimensions } from 'react-native';

const PHONE_MIN_WIDTH = 360;
const PHONE_MIN_HEIGHT = 660;
const TABLET_MIN_SIDE = 600;
const WIDE_TABLET_MIN_WIDTH = 1100;

/** Chooses the layout by window size. On a phone, every flag is false. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;

  return {
    isHandheld:
      !isTablet && (width < PHONE_MIN_WIDTH || height < PHONE_MIN_HEIGHT),
    isTablet,
    isWideTablet: isTablet && width >= WIDE_TABLET_MIN_WIDTH,
  };
}
