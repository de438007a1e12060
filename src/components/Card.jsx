import { View } from 'react-native';

import { createStyleHook, radii } from '../theme';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
