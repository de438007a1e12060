import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import {
  MAX_MESSAGE_LENGTH,
  normalizeMessageText,
} from '../../domain/messageText';
import { selectIsCommandRunning } from '../../store/countProgress/selectors';
import { requestRecount } from '../../store/countProgress/slice';

function truncateMessageText(text) {
  return Array.from(normalizeMessageText(text))
    .slice(0, MAX_MESSAGE_LENGTH)
    .join('');
}

export function RecountButton({ line, countId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isBusy = useSelector(state => selectIsCommandRunning(state, countId));
  const { binCode: bin, number, description } = line;

  function handlePress() {
    const text = truncateMessageText(
      t('countProgress.recountMessage', { bin, number, description }),
    );
    dispatch(requestRecount({ countId, text }));
  }

  return (
    <Button
      variant="text"
      isCompact
      icon="flag-outline"
      label={t('countProgress.recount')}
      aria-label={t('countProgress.recountLabel', { bin, number })}
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
}
