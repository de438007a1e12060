import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { matchScan } from '../../domain/scanMatching';
import { useScanner } from '../../scanner/useScanner';
import {
  selectNeedsServerSearch,
  selectScanIndex,
} from '../../store/catalog/selectors';
import { addLine, scanCode } from '../../store/counts/actions';
import { playFeedback } from '../../store/feedback/slice';
import { SearchForm } from './SearchForm';

export function ItemSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const scanIndex = useSelector(selectScanIndex);
  const needsServerSearch = useSelector(selectNeedsServerSearch);
  const unknownCode = route.params?.unknownCode ?? '';
  const [unknownScanCount, setUnknownScanCount] = useState(0);

  useScanner({
    onScan(code) {
      // `scanCode` asks the server about a code that an incomplete offline copy lacks.
      if (matchScan(scanIndex, code).type !== 'unknown' || needsServerSearch) {
        navigation.popTo('StockTake');
        dispatch(scanCode(code));
      } else {
        dispatch(playFeedback('error'));
        navigation.setParams({ unknownCode: code });
        setUnknownScanCount(unknownScanCount + 1);
      }
    },
  });

  const handleSelect = useCallback(
    itemId => {
      navigation.popTo('StockTake');
      dispatch(addLine(itemId));
    },
    [dispatch, navigation],
  );

  return (
    <Screen title={t('itemSearch.title')}>
      {unknownCode !== '' && (
        <Banner
          tone="warning"
          icon="barcode-off"
          text={t('itemSearch.unknownBarcode')}
          trailing={
            <Text
              variant="secondary"
              color="warning"
              numberOfLines={1}
              style={styles.code}
            >
              {unknownCode}
            </Text>
          }
        />
      )}
      {/* Each unknown scan starts a new search, with its code selected. */}
      <SearchForm
        key={`${unknownScanCount} ${unknownCode}`}
        initialText={unknownCode}
        onSelect={handleSelect}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { maxWidth: '45%' } });
