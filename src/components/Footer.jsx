import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { createStyleHook, spacing } from '../theme';
import { contentStyles } from './contentStyles';

/** The fixed bar that holds a screen's main actions. */
export function Footer({ children }) {
  const styles = useStyles();
  const { isHandheld } = useLayout();

  return (
    <View style={styles.bar}>
      <View style={[contentStyles.form, isHandheld && styles.compact]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compact: { padding: spacing.sm },
}));
