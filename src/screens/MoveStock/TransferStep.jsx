import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { useBookingSubmission } from '../../components/bookings/useBookingSubmission';
import { Button } from '../../components/Button';
import { contentStyles } from '../../components/contentStyles';
import { KeypadSheet } from '../../components/quantity/KeypadSheet';
import { Screen } from '../../components/Screen';
import { isLargeDifference } from '../../domain/quantity';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { CameraButton } from '../../scanner/CameraButton';
import { CameraPanel } from '../../scanner/CameraPanel';
import { transferStock } from '../../store/counts/actions';
import {
  selectTransferSource,
  selectTransferTarget,
} from '../../store/counts/transferSelectors';
import { showToast } from '../../store/feedback/slice';
import { selectIsCameraEnabled } from '../../store/preferences/selectors';
import { spacing } from '../../theme';
import { BinSheet } from './BinSheet';
import { LargeCountsSheet } from './LargeCountsSheet';
import { OtherLocations } from './OtherLocations';
import { PrecedingCountNotice } from './PrecedingCountNotice';
import { QuantityCard } from './QuantityCard';
import { TransferBins } from './TransferBins';
import { useBinCode } from './useBinCode';
import { useTransferError } from './useTransferError';

/** Asks for the quantity and the bins of `item`, and calls `onClose` once the transfer is stored. */
export function TransferStep({
  item,
  form,
  isCameraOpen,
  onToggleCamera,
  onClose,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatQuantity } = useFormatters();
  const { isHandheld } = useLayout();
  const isCameraEnabled = useSelector(selectIsCameraEnabled);
  // 'keypad', 'largeCounts', 'binId', 'targetBinId' or null.
  const [sheetType, setSheetType] = useState(null);
  const { values } = form;
  const source = useSelector(
    state => selectTransferSource(state, values),
    shallowEqual,
  );
  const target = useSelector(
    state => values.targetBinId && selectTransferTarget(state, values),
    shallowEqual,
  );
  const sourceBinCode = useBinCode(values.binId);
  const targetBinCode = useBinCode(values.targetBinId);
  const error = useTransferError(item, source);
  const countedSides = [source, target].filter(
    side => side !== null && side.precedingCountQty !== null,
  );
  const largeCountSides = countedSides.filter(side =>
    isLargeDifference(side.systemQty, side.precedingCountQty),
  );
  const closeSheet = () => setSheetType(null);
  useBackButton(onClose);
  const { submitBooking, isSaving } = useBookingSubmission(
    transferStock,
    () => {
      dispatch(
        showToast({
          tone: 'success',
          textKey: 'moveStock.queued',
          values: { bin: targetBinCode },
          detail: item.description,
        }),
      );
      onClose();
    },
  );

  function submitTransfer() {
    closeSheet();
    submitBooking(values);
  }

  function requestTransfer() {
    if (target === null) {
      setSheetType('targetBinId');
    } else if (largeCountSides.length > 0) {
      setSheetType('largeCounts');
    } else {
      submitTransfer();
    }
  }

  function renderSheet() {
    switch (sheetType) {
      case null:
        return null;
      case 'keypad':
        return (
          <KeypadSheet
            item={item}
            initialQty={values.quantity}
            saveLabel={t('moveStock.saveQuantity')}
            onSave={quantity => form.updateValues({ quantity })}
            onScan={form.scanCode}
            onClose={closeSheet}
          />
        );
      case 'largeCounts':
        return (
          <LargeCountsSheet
            item={item}
            sides={largeCountSides}
            onConfirm={submitTransfer}
            onClose={closeSheet}
          />
        );
      default:
        return <BinSheet form={form} field={sheetType} onClose={closeSheet} />;
    }
  }

  return (
    <Screen
      // On a handheld, the target's row can be outside the viewport.
      title={
        isHandheld && target !== null
          ? `${sourceBinCode} → ${targetBinCode}`
          : t('moveStock.title')
      }
      onBack={onClose}
      sheet={renderSheet()}
      footer={
        <View style={styles.buttons}>
          {isCameraEnabled && (
            <CameraButton
              label={t('moveStock.scanBin')}
              isOpen={isCameraOpen}
              onToggle={onToggleCamera}
              style={styles.button}
            />
          )}
          <Button
            label={t('moveStock.moveQuantity', {
              quantity: formatQuantity(values.quantity, item.unit),
            })}
            isBusy={isSaving}
            disabled={values.quantity === 0 || error !== null}
            onPress={requestTransfer}
            style={styles.button}
          />
        </View>
      }
    >
      {countedSides.map(side => (
        <PrecedingCountNotice key={side.binId} side={side} unit={item.unit} />
      ))}
      {isCameraEnabled && isCameraOpen && (
        <CameraPanel
          hint={t('moveStock.targetHint')}
          onClose={onToggleCamera}
        />
      )}
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={contentStyles.form}
      >
        <QuantityCard
          item={item}
          form={form}
          availableQty={source.currentQty}
          // The stock includes the transfer as soon as it is stored, shortly before the step closes.
          error={isSaving ? null : error}
          onOpenKeypad={() => setSheetType('keypad')}
        />
        <TransferBins
          item={item}
          form={form}
          source={source}
          target={target}
          onChooseBin={setSheetType}
        />
        <OtherLocations
          item={item}
          form={form}
          field={
            source.currentQty <= 0 || values.isCountedInTarget
              ? 'binId'
              : 'targetBinId'
          }
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
