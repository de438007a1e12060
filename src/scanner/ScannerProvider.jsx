import { useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { selectIsWedgeEnabled } from '../store/preferences/selectors';
import { selectSession } from '../store/session/selectors';
import { CameraStatusProvider } from './CameraStatusProvider';
import { ScannerContext } from './ScannerContext';
import { ScanRouter } from './ScanRouter';
import { WedgeFocus } from './WedgeFocus';
import { WedgeInput } from './WedgeInput';

const selectIsWedgeActive = state =>
  selectSession(state) !== null && selectIsWedgeEnabled(state);

/** Captures scans for the whole app. Screens and prompts receive them through `useScanner`. */
export function ScannerProvider({ children }) {
  const store = useStore();
  const isWedgeActive = useSelector(selectIsWedgeActive);
  const [scanner] = useState(() => ({
    router: new ScanRouter(store),
    wedgeFocus: new WedgeFocus(),
  }));
  const [focusCount, incrementFocusCount] = useReducer(count => count + 1, 0);

  // A button that kept the focus would be pressed by the next scan's Enter. This is an effect so
  // that a text field that received the focus has started its pause by now.
  useEffect(() => scanner.wedgeFocus.restoreFocus(), [scanner, focusCount]);

  return (
    <ScannerContext value={scanner}>
      {isWedgeActive && <WedgeInput />}
      <View tabIndex={-1} onFocus={incrementFocusCount} style={styles.content}>
        <CameraStatusProvider>{children}</CameraStatusProvider>
      </View>
    </ScannerContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
