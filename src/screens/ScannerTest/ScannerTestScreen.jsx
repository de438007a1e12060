import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { contentStyles } from '../../components/contentStyles';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { matchScan } from '../../domain/scanMatching';
import { CameraButton } from '../../scanner/CameraButton';
import { CameraPanel } from '../../scanner/CameraPanel';
import { useScanner } from '../../scanner/useScanner';
import { selectScanIndex } from '../../store/catalog/selectors';
import { playFeedback } from '../../store/feedback/slice';
import { selectIsCameraEnabled } from '../../store/preferences/selectors';
import { ScanCard } from './ScanCard';

const MAX_SCAN_COUNT = 20;

function prependScan(scans, code) {
  const number = (scans[0]?.number ?? 0) + 1;
  return [{ number, code }, ...scans].slice(0, MAX_SCAN_COUNT);
}

export function ScannerTestScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const scanIndex = useSelector(selectScanIndex);
  const isCameraEnabled = useSelector(selectIsCameraEnabled);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [scans, setScans] = useState([]);

  function recordScan(code) {
    const isKnown = matchScan(scanIndex, code).type !== 'unknown';
    dispatch(playFeedback(isKnown ? 'success' : 'error'));
    setScans(current => prependScan(current, code));
  }

  useScanner({ onScan: recordScan });

  return (
    <Screen
      title={t('settings.testScanner')}
      footer={
        isCameraEnabled && (
          <CameraButton
            label={t('settings.testOpenCamera')}
            isMain
            isOpen={isCameraOpen}
            onToggle={() => setIsCameraOpen(!isCameraOpen)}
          />
        )
      }
    >
      {isCameraOpen && <CameraPanel onClose={() => setIsCameraOpen(false)} />}
      {scans.length === 0 ? (
        <EmptyState
          icon="barcode-scan"
          title={t('settings.testEmptyTitle')}
          text={t('settings.testEmptyText')}
        />
      ) : (
        <FlatList
          data={scans}
          keyExtractor={scan => String(scan.number)}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={contentStyles.form}
          renderItem={({ item: scan, index }) => (
            <ScanCard
              scan={scan}
              match={matchScan(scanIndex, scan.code)}
              isLatest={index === 0}
            />
          )}
        />
      )}
    </Screen>
  );
}
