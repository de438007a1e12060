import { useContext, useLayoutEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsWedgeEnabled } from '../store/preferences/selectors';
import { decodeTextChange } from './decodeTextChange';
import { KeystrokeBuffer, SUFFIX_PATTERN } from './KeystrokeBuffer';
import { ScannerContext } from './ScannerContext';

const DIGIT_PATTERN = /\d/;

/**
 * A hardware scanner types into a text field that has the focus. Returns the props of a field that
 * takes such a scan out of its text and sends it to the handlers of `useScanner`.
 */
export function useScannableField({ value, onChangeText }) {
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
    const isScan = DIGIT_PATTERN.test(code) || router.isKnownCode(code);
    if (isScan && isWedgeEnabled) {
      textRef.current = textRef.current.replace(code, '');
      onChangeText(textRef.current);
      wedgeFocus.takeFocus();
      router.sendScan(code.trim());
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
    onSubmitEditing: handleSuffix,
    // On Android a Tab only moves the focus.
    onEndEditing: handleSuffix,
  };
}
