import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { createStyleHook, radii, spacing } from '../../theme';

/** The whole row is the switch, because a native one is too small a target for a gloved hand. */
export function SwitchRow({ icon, isOn, onChange, ...rowProps }) {
  const styles = useStyles();

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      leading={<Icon name={icon} color="textSecondary" />}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={isOn ? styles.activeThumb : styles.thumb} />
        </View>
      }
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    padding: 2,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: {
    alignItems: 'flex-end',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
}));
