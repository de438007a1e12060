import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// iOS also reports the wedge input's empty keyboard, and the toolbar of a hardware keyboard.
const MIN_KEYBOARD_HEIGHT = 100;

export function useIsKeyboardVisible() {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height >= MIN_KEYBOARD_HEIGHT;
}
