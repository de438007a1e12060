import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { QuantityStepper } from '../../../components/quantity/QuantityStepper';
import { Text } from '../../../components/Text';
import { stepCount } from '../../../store/counts/actions';
import { spacing } from '../../../theme';
import { useOpenSheet } from '../sheets/useOpenSheet';
import { LineBadge } from './LineBadge';
import { MainLineButton, MoreButton, UndoButton } from './LineButtons';
import { LineCard } from './LineCard';
import { LineDetails, LineDifference } from './LineDetails';
import { LineNote } from './LineNote';
import { useLineLabel } from './useLineLabel';
import { useLineView } from './useLineView';

/** The expanded line. Its controls have the same position in every state, and a note comes last. */
export function ActiveCard({ item, onHeightChange }) {
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const line = useLineView(item);
  const label = useLineLabel(item, line);

  return (
    <LineCard
      isActive
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <View style={styles.content}>
        <View accessible role="heading" aria-label={label}>
          <View style={styles.row}>
            <Text variant="bodyBold" numberOfLines={2} style={styles.title}>
              {item.description}
            </Text>
            <View style={styles.badge}>
              <LineBadge item={item} line={line} />
            </View>
          </View>
          <View style={styles.details}>
            <LineDetails item={item} line={line} />
            <LineDifference line={line} />
          </View>
        </View>
        {!item.isTracked && (
          <>
            <QuantityStepper
              quantity={line.countedQty}
              unit={item.unit}
              onStep={change =>
                dispatch(stepCount({ itemId: item.id, change }))
              }
              onPress={() => openSheet({ type: 'keypad', item })}
            />
            <View style={styles.actions}>
              <UndoButton item={item} />
              <MoreButton item={item} style={styles.moreButton} />
              <MainLineButton
                item={item}
                line={line}
                isCompact
                style={styles.mainButton}
              />
            </View>
          </>
        )}
        <LineNote item={item} line={line} />
      </View>
    </LineCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flex: 1, paddingTop: 2 },
  // The width fits every badge, so that a new state does not wrap the title differently.
  badge: { minWidth: 118, alignItems: 'flex-end' },
  // The height fits labels of two lines.
  actions: { flexDirection: 'row', gap: spacing.xs, minHeight: 52 },
  moreButton: { marginLeft: 'auto' },
  mainButton: { maxWidth: '45%' },
});
