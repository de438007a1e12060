import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { playFeedback } from '../../store/feedback/slice';
import { selectPreferences } from '../../store/preferences/selectors';
import { updatePreferences } from '../../store/preferences/slice';
import { spacing } from '../../theme';
import { SwitchRow } from './SwitchRow';

export function ScannerSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const preferences = useSelector(selectPreferences);
  const labelsByScanMode = {
    camera: t('settings.scanModeCamera'),
    wedge: t('settings.scanModeWedge'),
    both: t('settings.scanModeBoth'),
  };

  function setFeedback(name, isOn) {
    dispatch(updatePreferences({ [name]: isOn }));
    if (isOn) {
      dispatch(playFeedback('success'));
    }
  }

  return (
    <>
      <SectionTitle>{t('settings.scannerSection')}</SectionTitle>
      <View role="radiogroup" style={styles.modes}>
        <ButtonRow>
          {Object.entries(labelsByScanMode).map(([scanMode, label]) => (
            <Chip
              key={scanMode}
              label={label}
              isSelected={scanMode === preferences.scanMode}
              onPress={() => dispatch(updatePreferences({ scanMode }))}
              style={styles.chip}
            />
          ))}
        </ButtonRow>
      </View>
      <SwitchRow
        isFirst
        icon="volume-high"
        title={t('settings.beep')}
        isOn={preferences.beep}
        onChange={isOn => setFeedback('beep', isOn)}
      />
      <SwitchRow
        icon="vibrate"
        title={t('settings.vibrate')}
        isOn={preferences.vibrate}
        onChange={isOn => setFeedback('vibrate', isOn)}
      />
      <ListRow
        isLast
        hasChevron
        title={t('settings.testScanner')}
        leading={<Icon name="barcode-scan" color="textSecondary" />}
        onPress={() => openScreen('ScannerTest')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  modes: { paddingBottom: spacing.sm },
  chip: { paddingHorizontal: spacing.md },
});
