import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../components/IconTile';
import { Text } from '../components/Text';
import { createStyleHook, spacing } from '../theme';

/** Takes the position of a camera view that cannot be shown. `children` is an optional action. */
export function CameraMessage({ title, tone, children }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.message}>
      <View role="alert" style={styles.row}>
        <IconTile icon="camera-off-outline" tone={tone} />
        <View style={styles.texts}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('scanner.cameraAlternatives')}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  message: {
    gap: spacing.md,
    padding: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
