import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { contentStyles } from '../../components/contentStyles';
import { spacing } from '../../theme';

/** A `selectedBinId` of null selects all bins. */
export function BinFilter({ bins, selectedBinId, onSelect }) {
  const { t } = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t('corrections.binFilter')}
      style={[contentStyles.list, styles.filter]}
    >
      <FlatList
        horizontal
        data={[{ id: null, code: t('corrections.allBins') }, ...bins]}
        keyExtractor={({ id }) => JSON.stringify(id)}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        renderItem={({ item: { id, code } }) => (
          <Chip
            label={code}
            isSelected={id === selectedBinId}
            onPress={() => onSelect(id)}
            style={styles.chip}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: 0, paddingBottom: spacing.xs },
  chips: { paddingHorizontal: spacing.sm },
  chip: { marginHorizontal: spacing.xs },
});
