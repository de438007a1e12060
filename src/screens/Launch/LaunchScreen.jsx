import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorState } from '../../components/ErrorState';
import { Logo } from '../../components/Logo';
import { selectStartupError } from '../../store/startup/selectors';
import { retryStartup } from '../../store/startup/slice';
import { createStyleHook, radii, spacing } from '../../theme';

/** Continues the native launch screen while the stored data is read. */
export function LaunchScreen() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const error = useSelector(selectStartupError);

  return (
    <SafeAreaView style={styles.screen}>
      {error ? (
        <View style={styles.errorCard}>
          <ErrorState error={error} onRetry={() => dispatch(retryStartup())} />
        </View>
      ) : (
        <Logo size={96} />
      )}
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
  errorCard: {
    flex: 1,
    maxHeight: 400,
    margin: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
