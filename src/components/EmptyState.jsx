import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { getContainerColor, radii, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Fills the space of missing content. `children` are the actions that the user can take. */
export function EmptyState({ icon, tone = 'neutral', title, text, children }) {
  const colors = useColors();
  const { isHandheld } = useLayout();
  const isNeutral = tone === 'neutral';
  const backgroundColor = isNeutral
    ? colors.border
    : getContainerColor(colors, tone);

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      <View
        style={[
          styles.circle,
          isHandheld && styles.smallCircle,
          { backgroundColor },
        ]}
      >
        <Icon
          name={icon}
          size={isHandheld ? 32 : 52}
          color={isNeutral ? 'primary' : tone}
        />
      </View>
      <Text role="heading" variant="sheetTitle" style={styles.text}>
        {title}
      </Text>
      {text && (
        <Text color="textSecondary" style={styles.text}>
          {text}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  circle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  smallCircle: { width: 64, height: 64 },
  text: { maxWidth: 400, textAlign: 'center' },
});
