import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme';
import { Footer } from '../Footer';
import { Header } from './Header';
import { Menu } from './Menu';
import { StatusBanners } from './StatusBanners';

/**
 * The frame of a signed-in screen: header, menu, status banners, `footer` and an open `sheet`.
 * The remaining props are those of `Header`.
 */
export function Screen({ footer, sheet, children, ...headerProps }) {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.screen}>
        <View aria-hidden={Boolean(sheet) || isMenuOpen} style={styles.screen}>
          <Header onOpenMenu={() => setIsMenuOpen(true)} {...headerProps} />
          <SafeAreaView
            edges={['left', 'right', 'bottom']}
            style={[styles.screen, footer && styles.footerBackground]}
          >
            <StatusBanners />
            <View style={styles.screen}>{children}</View>
            {footer && <Footer>{footer}</Footer>}
          </SafeAreaView>
        </View>
        {sheet}
        {isMenuOpen && <Menu onClose={() => setIsMenuOpen(false)} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footerBackground: { backgroundColor: colors.surface },
}));
