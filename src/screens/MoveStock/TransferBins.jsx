import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { BinOptionRow } from './BinOptionRow';
import { useBinCode } from './useBinCode';

const MAX_SINGLE_LINE_LENGTH = 7;

/** `source` and `target` are `TransferSide`s, and `target` is null until it is chosen. */
export function TransferBins({ item, form, source, target, onChooseBin }) {
  const { t } = useTranslation();
  const { isHandheld } = useLayout();
  const canBeCountedInTarget = target?.isCounted && target.currentQty > 0;
  const chooseTarget = () => onChooseBin('targetBinId');

  // On a handheld the rows name their direction, so that both fit below the quantity.
  const renderTitle = title =>
    isHandheld ? (
      <View style={styles.gap} />
    ) : (
      <SectionTitle>{title}</SectionTitle>
    );
  const getRowProps = subtitle => isHandheld && { subtitle, leading: null };

  return (
    <>
      {renderTitle(t('moveStock.from'))}
      <BinOptionRow
        binId={source.binId}
        icon="export"
        trailing={<QuantityChange side={source} />}
        onPress={() => onChooseBin('binId')}
        {...getRowProps(t('moveStock.from'))}
      />
      {renderTitle(t('moveStock.to'))}
      {target === null ? (
        <ListRow
          title={t('moveStock.chooseBin')}
          titleColor="info"
          leading={<IconTile icon="import" tone="info" />}
          hasChevron
          isFirst
          isLast
          onPress={chooseTarget}
        />
      ) : (
        <>
          <BinOptionRow
            binId={target.binId}
            icon="import"
            tone="info"
            trailing={<QuantityChange side={target} />}
            isLast={!canBeCountedInTarget}
            onPress={chooseTarget}
            {...getRowProps(t('moveStock.to'))}
          />
          {canBeCountedInTarget && <CountedInTargetRow form={form} />}
        </>
      )}
    </>
  );
}

function QuantityChange({ side }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const currentQty = formatNumber(side.currentQty);
  const newQty = formatNumber(side.newQty);
  const isLong = currentQty.length + newQty.length > MAX_SINGLE_LINE_LENGTH;

  return (
    <Text
      aria-label={t('moveStock.quantityChange', { currentQty, newQty })}
      variant={isLong ? 'secondary' : 'body'}
      color="textSecondary"
      style={styles.change}
    >
      {currentQty}
      {isLong ? '\n→ ' : ' → '}
      <Text
        variant={isLong ? 'label' : 'button'}
        color={side.newQty < 0 ? 'error' : 'text'}
      >
        {newQty}
      </Text>
    </Text>
  );
}

function CountedInTargetRow({ form }) {
  const { t } = useTranslation();
  const { targetBinId, isCountedInTarget } = form.values;
  const bin = useBinCode(targetBinId);

  return (
    <ListRow
      role="checkbox"
      aria-checked={isCountedInTarget}
      title={t('moveStock.countedInTarget')}
      subtitle={t('moveStock.countedInTargetText', { bin })}
      leading={
        <Icon
          name={
            isCountedInTarget ? 'checkbox-marked' : 'checkbox-blank-outline'
          }
          size={28}
        />
      }
      isLast
      onPress={() =>
        form.updateValues({ isCountedInTarget: !isCountedInTarget })
      }
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.sm },
  change: { textAlign: 'right' },
});
