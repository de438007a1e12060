import { useDispatch } from 'react-redux';

import { scanCode } from '../../../store/counts/actions';
import { ContinueSheet } from './ContinueSheet';
import { CountKeypadSheet } from './CountKeypadSheet';
import { LargeDifferenceSheet } from './LargeDifferenceSheet';
import { LineActionsSheet } from './LineActionsSheet';
import { SharedBarcodeSheet } from './SharedBarcodeSheet';
import { SwitchBinSheet } from './SwitchBinSheet';

const SHEETS_BY_TYPE = {
  keypad: CountKeypadSheet,
  lineActions: LineActionsSheet,
  largeDifference: LargeDifferenceSheet,
  switchBin: SwitchBinSheet,
  sharedBarcode: SharedBarcodeSheet,
  continueOrRecount: ContinueSheet,
};

export function StockTakeSheet({ type, ...sheetProps }) {
  const dispatch = useDispatch();
  const SheetOfType = SHEETS_BY_TYPE[type];

  return (
    <SheetOfType onScan={code => dispatch(scanCode(code))} {...sheetProps} />
  );
}
