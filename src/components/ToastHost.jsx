import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useSelector } from 'react-redux';

import { useLayout } from '../hooks/useLayout';
import { selectToast } from '../store/feedback/selectors';
import {
  getContainerColor,
  radii,
  shadows,
  sizes,
  spacing,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

function ToastCard({ tone, icon = TONE_ICONS[tone], text, detail, onPress }) {
  const colors = useColors();
  const { isHandheld } = useLayout();
  const backgroundColor = getContainerColor(colors, tone);

  return (
    <Touchable
      role="alert"
      onPress={onPress}
      style={[
        styles.toast,
        isHandheld && styles.belowTitleBar,
        { backgroundColor, borderColor: colors[tone] },
      ]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <Text variant="label" color={tone} numberOfLines={3}>
          {text}
        </Text>
        {detail && (
          <Text variant="secondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const TOAST_CONFIG = {
  card: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

/**
 * Shows the store's latest toast over the brand row, where it covers no count and no main action.
 * A handheld has no brand row, so there it appears below the title bar.
 */
export function ToastHost() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const toast = useSelector(selectToast);

  const presentToast = useEffectEvent(
    ({ textKey, values, routeName, ...cardProps }) => {
      const text = t(textKey, values);
      function handlePress() {
        Toast.hide();
        if (routeName) {
          navigation.navigate(routeName);
        }
      }
      Toast.show({ props: { ...cardProps, text, onPress: handlePress } });
      AccessibilityInfo.announceForAccessibility(
        [text, cardProps.detail].join(' ').trim(),
      );
    },
  );

  useEffect(() => {
    if (toast) {
      presentToast(toast);
    }
  }, [toast]);

  return (
    <Toast
      type="card"
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.xs}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '94%',
    maxWidth: sizes.formWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  belowTitleBar: { marginTop: sizes.mainControl },
  texts: { flex: 1 },
});
