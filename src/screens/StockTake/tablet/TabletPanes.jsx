import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { BinList } from '../../../components/BinList/BinList';
import { Footer } from '../../../components/Footer';
import { useLayout } from '../../../hooks/useLayout';
import { useOpenBin } from '../../../navigation/useOpenBin';
import { selectCurrentBinId } from '../../../store/warehouses/selectors';
import { createStyleHook } from '../../../theme';
import { KeypadPane } from './KeypadPane';

/** Puts the lines (`children`) beside the fixed keypad, and on a wide tablet beside the bins. */
export function TabletPanes({ footer, children }) {
  const styles = useStyles();
  const { isWideTablet } = useLayout();
  const openBin = useOpenBin();
  const binId = useSelector(selectCurrentBinId);

  return (
    <View style={styles.panes}>
      {isWideTablet && (
        <View style={styles.bins}>
          <BinList selectedBinId={binId} onSelect={openBin} />
        </View>
      )}
      <View style={styles.lines}>
        {children}
        <Footer>{footer}</Footer>
      </View>
      <View style={styles.keypad}>
        <KeypadPane />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  panes: { flex: 1, flexDirection: 'row' },
  bins: { width: '24%', borderRightWidth: 1, borderColor: colors.border },
  lines: { flex: 1 },
  keypad: {
    width: '46%',
    maxWidth: 390,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
