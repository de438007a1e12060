import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import {
  selectCountSummary,
  selectHasUnsentConfirmation,
} from '../../store/binStatus/selectors';
import { confirmEmptyBin } from '../../store/binStatus/slice';
import { selectCanCallServer } from '../../store/session/selectors';
import { selectCurrentBinId } from '../../store/warehouses/selectors';
import { NextBinButton } from './NextBinButton';

export function EmptyBin() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const dispatch = useDispatch();
  const binId = useSelector(selectCurrentBinId);
  const summary = useSelector(state => selectCountSummary(state, binId));

  if (summary?.countedLineCount === 0) {
    return <ConfirmedEmptyBin binId={binId} />;
  }
  return (
    <EmptyState
      icon="archive-outline"
      title={t('stockTake.emptyBin')}
      text={t('stockTake.emptyBinText')}
    >
      {!summary && (
        <Button
          icon="check"
          label={t('binPicker.confirmEmpty')}
          onPress={() => dispatch(confirmEmptyBin(binId))}
          style={styles.button}
        />
      )}
      <Button
        variant="secondary"
        icon="magnify"
        label={t('stockTake.findItem')}
        onPress={() => openScreen('ItemSearch')}
        style={styles.button}
      />
      <NextBinButton variant="text" />
    </EmptyState>
  );
}

function ConfirmedEmptyBin({ binId }) {
  const { t } = useTranslation();
  const isWaiting = useSelector(
    state =>
      selectHasUnsentConfirmation(state, binId) && !selectCanCallServer(state),
  );

  return (
    <EmptyState
      icon="check"
      tone="success"
      title={t('binPicker.confirmedEmpty')}
      text={
        isWaiting
          ? t('binPicker.confirmedEmptyUnsent')
          : t('binPicker.confirmedEmptyText')
      }
    >
      <NextBinButton variant="primary" />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 240 } });
