import { useDispatch, useSelector } from 'react-redux';

import { useLayout } from '../../hooks/useLayout';
import { useScanner } from '../../scanner/useScanner';
import { pressKeypadKey, scanCode } from '../../store/counts/actions';
import { selectActiveItem } from './selectors';

/** Counts scans in the current bin, and passes physical keys to a tablet's fixed keypad. */
export function useCountScanner() {
  const dispatch = useDispatch();
  const { isTablet } = useLayout();
  const keypadItem = useSelector(state =>
    isTablet ? selectActiveItem(state) : null,
  );
  const acceptsKeys = keypadItem !== null && !keypadItem.isTracked;

  useScanner({
    onScan: code => dispatch(scanCode(code)),
    onKey: acceptsKeys
      ? key => dispatch(pressKeypadKey({ itemId: keypadItem.id, key }))
      : undefined,
  });
}
