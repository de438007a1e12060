import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { Screen } from '../../components/Screen';
import { useLayout } from '../../hooks/useLayout';
import { selectIsCameraEnabled } from '../../store/preferences/selectors';
import { selectCurrentBinId } from '../../store/warehouses/selectors';
import { BinActions } from './BinActions';
import { BinContent } from './BinContent';
import { LocationChips } from './LocationChips';
import { StockTakeSheet } from './sheets/StockTakeSheet';
import { OpenSheetContext } from './sheets/useOpenSheet';
import { usePromptSheet } from './sheets/usePromptSheet';
import { TabletPanes } from './tablet/TabletPanes';
import { useCountScanner } from './useCountScanner';
import { usePresence } from './usePresence';

export function StockTakeScreen() {
  const { isTablet } = useLayout();
  const binId = useSelector(selectCurrentBinId);
  const [isCameraRequested, setIsCameraRequested] = useState(false);
  const isCameraOpen = useSelector(selectIsCameraEnabled) && isCameraRequested;
  const [lineSheet, setLineSheet] = useState(null);
  const promptSheet = usePromptSheet();
  const sheet =
    promptSheet ??
    (lineSheet && { ...lineSheet, onClose: () => setLineSheet(null) });
  useCountScanner();
  usePresence();

  useEffect(() => setLineSheet(null), [binId]);

  const content = (
    <BinContent
      isCameraOpen={isCameraOpen}
      onCloseCamera={() => setIsCameraRequested(false)}
    />
  );
  const actions = (
    <BinActions
      isCameraOpen={isCameraOpen}
      onToggleCamera={() => setIsCameraRequested(!isCameraOpen)}
    />
  );

  return (
    <OpenSheetContext value={setLineSheet}>
      <Screen
        titleContent={<LocationChips />}
        footer={!isTablet && actions}
        sheet={sheet && <StockTakeSheet {...sheet} />}
      >
        {isTablet ? (
          <TabletPanes footer={actions}>{content}</TabletPanes>
        ) : (
          content
        )}
      </Screen>
    </OpenSheetContext>
  );
}
