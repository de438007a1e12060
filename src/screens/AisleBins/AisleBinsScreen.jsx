import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { BinRows } from '../../components/BinList/BinRows';
import { NoBins } from '../../components/BinList/NoBins';
import { ProgressStats } from '../../components/ProgressStats';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useOpenBin } from '../../navigation/useOpenBin';
import { selectCurrentWarehouse } from '../../store/warehouses/selectors';
import {
  selectAisleBins,
  selectAisleTotals,
  selectDifferenceCount,
} from './selectors';

export function AisleBinsScreen({ route }) {
  const { aisle } = route.params;
  const { t } = useTranslation();
  const openBin = useOpenBin();
  const warehouse = useSelector(selectCurrentWarehouse).code;
  const bins = useSelector(state => selectAisleBins(state, aisle));
  const totals = useSelector(state => selectAisleTotals(state, aisle));

  return (
    <Screen title={t('countProgress.aisleTitle', { warehouse, aisle })}>
      {bins.length === 0 ? (
        <NoBins />
      ) : (
        <>
          <ProgressStats totals={totals} />
          <BinRows
            bins={bins}
            header={<SectionTitle>{t('binPicker.bins')}</SectionTitle>}
            renderTrailing={renderDifferenceBadge}
            onSelect={openBin}
          />
        </>
      )}
    </Screen>
  );
}

function renderDifferenceBadge(bin) {
  return <DifferenceBadge binId={bin.id} />;
}

function DifferenceBadge({ binId }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isTablet } = useLayout();
  const count = useSelector(state => selectDifferenceCount(state, binId));
  const text = t('countProgress.differenceCount', { count });

  return (
    count > 0 && (
      <View aria-label={text}>
        <Badge
          tone="error"
          icon="plus-minus-variant"
          label={isTablet ? text : formatNumber(count)}
        />
      </View>
    )
  );
}
