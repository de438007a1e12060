import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { isLargeDifference } from '../../../domain/quantity';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { bookLine, undoChange } from '../../../store/counts/actions';
import { selectLineChanges } from '../../../store/counts/selectors';
import { spacing } from '../../../theme';
import { selectIsStockKnown } from '../selectors';
import { useOpenSheet } from '../sheets/useOpenSheet';

/** Reverses the line's latest change, which it names. Its label never wraps, so its height is fixed. */
export function UndoButton({ item }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDifference } = useFormatters();
  const { isHandheld } = useLayout();
  const [change] = useSelector(state => selectLineChanges(state, item.id));

  return (
    change && (
      <Touchable
        onPress={() => dispatch(undoChange(item.id))}
        style={styles.undo}
      >
        <Icon name="undo" size={22} />
        <Text
          variant={isHandheld ? 'label' : 'bodyBold'}
          color="primary"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.undoLabel}
        >
          {t('stockTake.undo', {
            difference: formatDifference(change.difference),
          })}
        </Text>
      </Touchable>
    )
  );
}

export function MoreButton({ item, style }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  return (
    <IconButton
      icon="dots-horizontal"
      label={t('stockTake.moreActions')}
      onPress={() => openSheet({ type: 'lineActions', item })}
      style={style}
    />
  );
}

/** The next step for a line in its state: book it, correct it or resolve its failure. */
export function MainLineButton({ item, line, ...buttonProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const openSheet = useOpenSheet();
  const { isHandheld } = useLayout();
  const isStockKnown = useSelector(selectIsStockKnown);

  function requestBooking() {
    if (isStockKnown && isLargeDifference(line.systemQty, line.countedQty)) {
      openSheet({ type: 'largeDifference', item, line });
    } else {
      dispatch(bookLine(item.id));
    }
  }

  function getAction() {
    switch (line.state) {
      case 'failed':
        return {
          icon: 'cloud-alert-outline',
          label: t('stockTake.openOutbox'),
          onPress: () => openScreen('Outbox'),
        };
      case 'queued':
      case 'booked':
        return {
          icon: 'pencil-outline',
          label: t('stockTake.correct'),
          onPress: () =>
            openScreen('Corrections', { countId: line.booking.countId }),
        };
      default:
        return {
          icon: 'check',
          label: t('stockTake.bookLine'),
          onPress: requestBooking,
        };
    }
  }

  const { icon, label, onPress } = getAction();
  return (
    <Button
      {...buttonProps}
      variant="secondary"
      icon={!isHandheld && icon}
      label={label}
      disabled={buttonProps.disabled || line.state === 'uncounted'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  undo: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  undoLabel: { flexShrink: 1 },
});
