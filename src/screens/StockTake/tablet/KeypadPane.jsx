import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState } from '../../../components/EmptyState';
import { ItemHeading } from '../../../components/ItemHeading';
import { KeypadDisplay } from '../../../components/quantity/KeypadDisplay';
import { KeypadKeys } from '../../../components/quantity/KeypadKeys';
import { createEntry, evaluateEntry } from '../../../domain/keypadEntry';
import { pressKeypadKey } from '../../../store/counts/actions';
import { selectKeypadEdit } from '../../../store/counts/selectors';
import { spacing } from '../../../theme';
import { MainLineButton, MoreButton } from '../line/LineButtons';
import { LineDetails } from '../line/LineDetails';
import { LineNote } from '../line/LineNote';
import { useLineView } from '../line/useLineView';
import { selectActiveItem } from '../selectors';
import { LastChanges } from './LastChanges';

/** The controls of the active line on a tablet. */
export function KeypadPane() {
  const { t } = useTranslation();
  const item = useSelector(selectActiveItem);

  if (item === null) {
    return (
      <EmptyState
        icon="barcode-scan"
        title={t('stockTake.noActiveLine')}
        text={t('stockTake.noActiveLineText')}
      />
    );
  }
  return item.isTracked ? (
    <TrackedItem item={item} />
  ) : (
    <FixedKeypad item={item} />
  );
}

function TrackedItem({ item }) {
  const line = useLineView(item);

  return (
    <View style={styles.content}>
      <ItemHeading
        item={item}
        details={<LineDetails item={item} line={line} />}
        hasFullDescription
      />
      <LineNote item={item} line={line} />
    </View>
  );
}

function FixedKeypad({ item }) {
  const dispatch = useDispatch();
  const line = useLineView(item);
  const edit = useSelector(state => selectKeypadEdit(state, item.id));
  const entry = edit?.entry ?? createEntry(line.countedQty);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        <View>
          <KeypadDisplay
            item={item}
            details={<LineDetails item={item} line={line} hasPackSize />}
            referenceQty={line.systemQty}
            entry={entry}
          />
          <KeypadKeys
            unit={item.unit}
            onKey={key => dispatch(pressKeypadKey({ itemId: item.id, key }))}
          />
        </View>
        <LineNote item={item} line={line} />
        <LastChanges item={item} />
      </ScrollView>
      <View style={styles.actions}>
        <MainLineButton
          item={item}
          line={line}
          disabled={evaluateEntry(entry, item.unit).error !== null}
          style={styles.mainButton}
        />
        <MoreButton item={item} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: 0 },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  mainButton: { flex: 1 },
});
