import { useSelector } from 'react-redux';

import { selectBinCode } from '../../store/counts/archivedBinSelectors';

export function useBinCode(binId) {
  return useSelector(state => selectBinCode(state, binId));
}
