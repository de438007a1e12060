import { createRef } from 'react';
import { Keyboard } from 'react-native';

// When the focus moves to a text field, the previous input's blur arrives before that field's focus.
const FOCUS_DELAY_MS = 30;

/** Keeps the focus on the wedge input, except while a text field has it. */
export class WedgeFocus {
  inputRef = createRef();
  pauseCount = 0;
  timer = null;

  /** Returns a function that ends the pause. */
  startPause() {
    this.pauseCount += 1;
    return () => {
      this.pauseCount -= 1;
      this.scheduleRestore();
    };
  }

  /** Blurs the text field that has the focus, which also hides the soft keyboard. */
  blurTextField() {
    if (this.pauseCount > 0) {
      Keyboard.dismiss();
    }
  }

  /** Focuses the wedge input, also if a text field has the focus. */
  takeFocus() {
    this.blurTextField();
    this.inputRef.current?.focus();
  }

  restoreFocus() {
    if (this.pauseCount === 0) {
      this.takeFocus();
    }
  }

  scheduleRestore() {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.restoreFocus(), FOCUS_DELAY_MS);
  }
}
