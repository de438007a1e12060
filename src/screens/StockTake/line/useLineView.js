import { shallowEqual, useSelector } from 'react-redux';

import { selectLineView } from '../../../store/counts/selectors';

/** @returns {import('../../../store/counts/lineView').LineView} */
export function useLineView(item) {
  return useSelector(state => selectLineView(state, item.id), shallowEqual);
}
