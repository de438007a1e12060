import { useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsForeground } from '../store/device/selectors';
import { decodeTextChange } from './decodeTextChange';
import { KeystrokeDecoder } from './KeystrokeDecoder';
import { ScannerContext } from './ScannerContext';

// Android ignores `clear()` when newer keys have arrived. Scans therefore accumulate until the
// text is so long that the next change shows beyond doubt whether it was cleared.
const CLEAR_AT_LENGTH = 200;

/** The hidden input that hardware scanners and physical keys type into. */
export function WedgeInput() {
  const { router, wedgeFocus } = useContext(ScannerContext);
  const isForeground = useSelector(selectIsForeground);
  const [decoder] = useState(() => new KeystrokeDecoder(router));
  const textRef = useRef('');
  const { inputRef } = wedgeFocus;

  useEffect(() => () => decoder.clearText(), [decoder]);

  useEffect(() => {
    if (isForeground) {
      wedgeFocus.restoreFocus();
    }
  }, [isForeground, wedgeFocus]);

  // Android's back button hides the soft keyboard but leaves the text field focused.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      wedgeFocus.takeFocus(),
    );
    return () => subscription.remove();
  }, [wedgeFocus]);

  function handleChangeText(text) {
    const previousText = textRef.current;
    textRef.current = text;
    decodeTextChange(decoder, previousText, text);
    if (text.length >= CLEAR_AT_LENGTH) {
      inputRef.current.clear();
    }
  }

  // Backspace causes no text change in an empty input.
  function handleKeyPress({ nativeEvent }) {
    if (nativeEvent.key === 'Backspace' && textRef.current === '') {
      decoder.pressBackspace();
    }
  }

  function handleBlur() {
    decoder.flushText();
    wedgeFocus.scheduleRestore();
  }

  return (
    <TextInput
      ref={inputRef}
      testID="wedge-input"
      aria-hidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      disableFullscreenUI
      inputMode="none"
      showSoftInputOnFocus={false}
      blurOnSubmit={false}
      submitBehavior="submit"
      onChangeText={handleChangeText}
      onKeyPress={handleKeyPress}
      onSubmitEditing={() => decoder.pressEnter()}
      onBlur={handleBlur}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view of size 0.
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0,
  },
});
