import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { createStyleHook, spacing } from '../../theme';
import { CurvedEdge } from './CurvedEdge';
import { LanguageButton } from './LanguageButton';
import { Shelves } from './Shelves';

const VARIANTS = {
  compact: { logoSize: 32, edge: 'bottom', edgeDepth: 20 },
  banner: {
    logoSize: 48,
    shelfCount: 4,
    titleInset: 24,
    edge: 'bottom',
    edgeDepth: 72,
  },
  tallBanner: {
    logoSize: 64,
    shelfCount: 5,
    titleInset: 96,
    edge: 'bottom',
    edgeDepth: 120,
  },
  sidePane: {
    logoSize: 64,
    shelfCount: 7,
    titleInset: 64,
    edge: 'right',
    edgeDepth: 120,
  },
};

/** The brand and the language selector. `variant` is a key of `VARIANTS`. */
export function Hero({ variant, onOpenLanguages }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { logoSize, shelfCount, titleInset, edge, edgeDepth } =
    VARIANTS[variant];
  const isCompact = variant === 'compact';
  const brand = (
    <View style={styles.brand}>
      <Logo size={logoSize} />
      <Text
        role="heading"
        variant="count"
        color="onHeader"
        allowFontScaling={false}
        style={{ fontSize: logoSize * 0.75, lineHeight: logoSize }}
      >
        {t('common.appName')}
      </Text>
    </View>
  );

  return (
    <View style={[styles.hero, styles[variant]]}>
      {!isCompact && <Shelves shelfCount={shelfCount} />}
      <CurvedEdge side={edge} depth={edgeDepth} />
      <SafeAreaView edges={['left', 'right']} style={styles.content}>
        <View style={[styles.topRow, edge === 'right' && styles.leadingRow]}>
          {isCompact && brand}
          <LanguageButton onPress={onOpenLanguages} />
        </View>
        {!isCompact && (
          <View style={[styles.title, { paddingHorizontal: titleInset }]}>
            {brand}
            <Text color="onHeaderSecondary" style={styles.tagline}>
              {t('signIn.tagline')}
            </Text>
          </View>
        )}
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  hero: { backgroundColor: colors.header },
  compact: { paddingBottom: spacing.md },
  banner: { minHeight: 272, paddingBottom: 72 },
  tallBanner: { flexGrow: 1, paddingBottom: 96 },
  sidePane: { width: '50%', paddingBottom: 72 },
  content: { flexGrow: 1 },
  topRow: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
  leadingRow: {
    justifyContent: 'flex-start',
    padding: spacing.xxl,
    paddingLeft: 64,
  },
  title: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: 'auto',
  },
  tagline: { fontSize: 18, lineHeight: 24 },
}));
