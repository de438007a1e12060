import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { SectionTitle } from '../../components/SectionTitle';
import { selectCurrentBin } from '../../store/catalog/selectors';
import { spacing } from '../../theme';

/** `isPartial` means that only an incomplete offline copy was searched. */
export function ResultsHeader({ count, hasMore, isPartial }) {
  const { t } = useTranslation();
  const binCode = useSelector(selectCurrentBin)?.code;

  return (
    <>
      <SectionTitle>
        {hasMore
          ? t('itemSearch.firstResults', { count, binCode })
          : t('itemSearch.results', { count, binCode })}
      </SectionTitle>
      {(isPartial || hasMore) && (
        <View style={styles.note}>
          <Banner
            isInline
            tone="info"
            icon="information-outline"
            text={isPartial ? t('itemSearch.partial') : t('itemSearch.hasMore')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: spacing.sm } });
