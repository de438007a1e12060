import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LanguageSheet } from '../../components/LanguageSheet';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook } from '../../theme';
import { Hero } from './Hero';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const styles = useStyles();
  const { isHandheld, isTablet, isWideTablet } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  function getHeroVariant() {
    if (isWideTablet) {
      return 'sidePane';
    }
    if (isHandheld || isKeyboardVisible) {
      return 'compact';
    }
    return isTablet ? 'tallBanner' : 'banner';
  }

  function openLanguageSheet() {
    Keyboard.dismiss();
    setIsLanguageSheetOpen(true);
  }

  return (
    <View style={styles.screen}>
      <SafeAreaView edges={['top']} style={styles.statusBar} />
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={isLanguageSheetOpen}
        style={styles.screen}
      >
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[styles.content, isWideTablet && styles.panes]}
        >
          <Hero
            variant={getHeroVariant()}
            onOpenLanguages={openLanguageSheet}
          />
          <SafeAreaView
            edges={['left', 'right', 'bottom']}
            style={isTablet && styles.centeredForm}
          >
            <SignInForm />
          </SafeAreaView>
        </ScrollView>
      </KeyboardAvoidingView>
      {isLanguageSheetOpen && (
        <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
  content: { flexGrow: 1 },
  panes: { flexDirection: 'row' },
  centeredForm: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
}));
