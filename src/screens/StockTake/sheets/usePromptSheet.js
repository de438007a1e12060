import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectCountPrompt } from '../../../store/counts/selectors';
import { closePrompt } from '../../../store/counts/slice';

/** Returns the sheet for the store's prompt, or null. An unknown code opens Item search instead. */
export function usePromptSheet() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const prompt = useSelector(selectCountPrompt);

  useEffect(() => {
    if (prompt?.type === 'unknownCode') {
      dispatch(closePrompt());
      navigation.navigate('ItemSearch', { unknownCode: prompt.code });
    }
  }, [prompt, dispatch, navigation]);

  return prompt === null || prompt.type === 'unknownCode'
    ? null
    : { ...prompt, onClose: () => dispatch(closePrompt()) };
}
