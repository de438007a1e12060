import { useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect, useRef } from 'react';

import { ScannerContext } from './ScannerContext';

/**
 * @typedef {object} ScannerHandlers
 * @property {(code: string) => void} [onScan] Without it, a scan is refused as "not counted".
 * @property {(key: string) => void} [onKey]
 *   Receives '0' to '9', '.', ',', '+', '*', 'Backspace' and 'Enter' at human speed, and never a
 *   character of a scan. Without it, slowly typed text and Enter is a scan.
 * @property {boolean} [expectsScan] A prompt receives the camera's scans only if this is true.
 */

/**
 * Receives scans while the screen is focused and shows no prompt.
 * @param {ScannerHandlers} handlers
 */
export function useScanner(handlers) {
  useScanReceiver('screen', handlers);
}

/**
 * Receives scans instead of the screen and of older prompts.
 * @param {ScannerHandlers} handlers
 */
export function usePromptScanner(handlers) {
  const { wedgeFocus } = useContext(ScannerContext);
  useScanReceiver('prompt', handlers);

  // A text field behind the prompt would otherwise receive the scans.
  useLayoutEffect(() => wedgeFocus.blurTextField(), [wedgeFocus]);
}

function useScanReceiver(layer, handlers) {
  const { router } = useContext(ScannerContext);
  const isFocused = useIsFocused();
  const handlersRef = useRef(handlers);

  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  useLayoutEffect(
    () => (isFocused ? router.addReceiver(layer, handlersRef) : undefined),
    [isFocused, layer, router],
  );
}
