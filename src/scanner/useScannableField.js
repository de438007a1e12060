import { useContext, useLayoutEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsWedgeEnabled } from '../store/preferences/selectors';
import { decodeTextChange } from './decodeTextChange';
import { KeystrokeBuffer, SUFFIX_PATTERN } from './KeystrokeBuffer';
import { ScannerContext } from './ScannerContext';

const hasDigit = code => /\d/.test(code);

/**
 * A hardware scanner types into a text field that has the focus. Returns the props of a field that
 * takes such a scan out of its text and sends it to the handlers of `useScanner`.
 * `isLabelCode` decides on a burst that is not in the catalog. `onSubmit` receives any other Enter.
 */
export function useScannableField({
  value,
  onChangeText,
  onSubmit,
  isLabelCode = hasDigit,
}) {
  const { router, wedgeFocus } = useContext(ScannerContext);
  const isWedgeEnabled = useSelector(selectIsWedgeEnabled);
  const [buffer] = useState(
    () => new KeystrokeBuffer(code => router.isKnownCode(code)),
  );
  // Several text changes can arrive before the next render.
  const textRef = useRef(value);
  useLayoutEffect(() => {
    textRef.current = value;
  }, [value]);

  // Pasted text and a keyboard's suggestion are bursts too, but no suffix follows them at once.
  function handleSuffix() {
    const code = buffer.hasRecentKey()
      ? buffer.findScan({ hasSuffix: true })
      : '';
    buffer.clearText();
    const isScan =
      isWedgeEnabled && (isLabelCode(code) || router.isKnownCode(code));
    if (isScan) {
      textRef.current = textRef.current.replace(code, '');
      onChangeText(textRef.current);
      wedgeFocus.takeFocus();
      router.sendScan(code.trim());
    }
    return isScan;
  }

  function handleEnter() {
    const isScan = handleSuffix();
    if (!isScan) {
      onSubmit?.();
    }
  }

  function handleChangeText(text) {
    decodeTextChange(buffer, textRef.current, text);
    textRef.current = text;
    onChangeText(text);
    if (SUFFIX_PATTERN.test(buffer.text.slice(-1))) {
      handleSuffix();
    }
  }

  function handleKeyPress({ nativeEvent }) {
    if (nativeEvent.key === 'Tab') {
      handleSuffix();
    }
  }

  return {
    value,
    onChangeText: handleChangeText,
    onKeyPress: handleKeyPress,
    onSubmitEditing: handleEnter,
    // On Android a Tab only moves the focus.
    onEndEditing: handleSuffix,
  };
}
