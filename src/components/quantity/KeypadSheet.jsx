import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { applyKey, createEntry, evaluateEntry } from '../../domain/keypadEntry';
import { useLayout } from '../../hooks/useLayout';
import { reportError } from '../../store/feedback/slice';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { KeypadDisplay } from './KeypadDisplay';
import { KeypadKeys } from './KeypadKeys';
import { useKeypadEntry } from './useKeypadEntry';

/**
 * Asks for a quantity of `item`. Saving calls `onSave(quantity)` and then `onClose()`.
 * With `isBlankAllowed`, a blank entry is saved as null.
 * With `onScan`, a scan saves the typed quantity and is then passed on.
 */
export function KeypadSheet({
  item,
  details = item.number,
  referenceQty,
  initialQty,
  isBlankAllowed = false,
  saveLabel,
  onSave,
  onClose,
  onScan,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isHandheld } = useLayout();
  const { width, height } = useWindowDimensions();
  const isSideBySide = isHandheld && width > height;
  const { entry, getEntry, setEntry } = useKeypadEntry(createEntry(initialQty));

  function canSave(candidate) {
    const { quantity, error } = evaluateEntry(candidate, item.unit);
    return error === null && (quantity !== null || isBlankAllowed);
  }

  function saveEntry() {
    onSave(evaluateEntry(getEntry(), item.unit).quantity);
    onClose();
  }

  function handleKey(key) {
    if (key !== 'Enter') {
      setEntry(applyKey(getEntry(), key));
    } else if (canSave(getEntry())) {
      saveEntry();
    }
  }

  function handleScan(code) {
    if (canSave(getEntry())) {
      saveEntry();
      onScan(code);
    } else {
      dispatch(reportError('keypad.scanNotCounted'));
    }
  }

  return (
    <Sheet
      label={t('keypad.title')}
      isFullScreen={isHandheld}
      onClose={onClose}
      onKey={handleKey}
      onScan={onScan && handleScan}
      closeLabel={t('common.cancel')}
      primaryAction={
        <Button
          label={saveLabel}
          disabled={!canSave(entry)}
          onPress={() => handleKey('Enter')}
        />
      }
    >
      <View style={[styles.fill, isSideBySide && styles.row]}>
        <View style={isSideBySide && styles.column}>
          <KeypadDisplay
            item={item}
            details={details}
            referenceQty={referenceQty}
            entry={entry}
          />
        </View>
        <View style={isSideBySide ? styles.column : styles.fill}>
          <KeypadKeys unit={item.unit} onKey={handleKey} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
