import { useSelector } from 'react-redux';

import { selectBinCode } from '../../store/counts/transferSelectors';

export function useBinCode(binId) {
  return useSelector(state => selectBinCode(state, binId));
}
