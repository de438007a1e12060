import { ScrollView, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { createStyleHook, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `tabs` is a list of `{key, label, count}`. */
export function Tabs({ tabs, selectedKey, onSelect, trailing }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {tabs.map(({ key, label, count }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            onPress={() => onSelect(key)}
            style={[styles.tab, key === selectedKey && styles.selectedTab]}
          >
            <Text
              variant="label"
              color={key === selectedKey ? 'primary' : 'textSecondary'}
            >
              {label} {formatNumber(count)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selectedTab: { borderColor: colors.primary },
}));
