import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { contentStyles } from '../../components/contentStyles';
import { Icon } from '../../components/Icon';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { spacing } from '../../theme';
import { OfflineDataRow } from './OfflineDataRow';
import { ProfileRow } from './ProfileRow';
import { ScannerSection } from './ScannerSection';
import { SignOutSheet } from './SignOutSheet';

const SHEETS = { language: LanguageSheet, signOut: SignOutSheet };

export function SettingsScreen() {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];

  return (
    <Screen
      title={t('settings.title')}
      sheet={OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    >
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={contentStyles.form}
      >
        <ProfileRow />
        <ScannerSection />
        <SectionTitle>{t('settings.deviceSection')}</SectionTitle>
        <ListRow
          isFirst
          hasChevron
          title={t('common.language')}
          leading={<Icon name="translate" color="textSecondary" />}
          trailing={
            <Text variant="secondary" color="textSecondary">
              {LANGUAGE_NAMES[i18n.language]}
            </Text>
          }
          onPress={() => setSheetName('language')}
        />
        <OfflineDataRow />
        <ListRow
          isFirst
          isLast
          title={t('settings.signOut')}
          titleColor="error"
          leading={<Icon name="logout" color="error" />}
          onPress={() => setSheetName('signOut')}
          style={styles.signOut}
        />
        <Text variant="secondary" color="textSecondary" style={styles.version}>
          {t('settings.version', { version: device.appVersion })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: spacing.lg },
  version: { paddingVertical: spacing.md, textAlign: 'center' },
});
