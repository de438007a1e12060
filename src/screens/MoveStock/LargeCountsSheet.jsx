import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DifferenceTiles } from '../../components/DifferenceTiles';
import { Text } from '../../components/Text';
import { useBinCode } from './useBinCode';

/** Confirms the large differences of the counts that precede a transfer. `sides` are `TransferSide`s. */
export function LargeCountsSheet({ item, sides, onConfirm, onClose }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      icon="alert-outline"
      tone="warning"
      title={t('stockTake.largeDifference.title')}
      confirmLabel={t('moveStock.largeDifferenceConfirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {sides.map(side => (
        <LargeCount key={side.binId} item={item} side={side} />
      ))}
    </ConfirmSheet>
  );
}

function LargeCount({ item: { description }, side }) {
  const { t } = useTranslation();
  const bin = useBinCode(side.binId);

  return (
    <>
      <Text color="textSecondary">
        {t('moveStock.largeDifferenceText', { description, bin })}
      </Text>
      <DifferenceTiles
        systemQty={side.systemQty}
        countedQty={side.precedingCountQty}
      />
    </>
  );
}
