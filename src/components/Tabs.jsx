import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { createStyleHook, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `tabs` is a list of `{key, label, count}`. */
export function Tabs({ tabs, selectedKey, onSelect, trailing }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const hasLargeText = useWindowDimensions().fontScale > 1;

  return (
    <View style={styles.bar}>
      <View style={styles.content}>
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
              style={[
                styles.tab,
                hasLargeText && styles.narrowTab,
                key === selectedKey && styles.selectedTab,
              ]}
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
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.listWidth,
    paddingHorizontal: spacing.xs,
  },
  tab: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  narrowTab: { paddingHorizontal: spacing.sm },
  selectedTab: { borderColor: colors.primary },
}));
