import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { resetFinishedLines } from '../../../store/counts/actions';

/** Asks what to do with the queued and booked lines of a bin that is opened again. */
export function ContinueSheet({ onScan, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <Sheet
      icon="history"
      tone="info"
      title={t('stockTake.countedBefore.title')}
      text={t('stockTake.countedBefore.text')}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('stockTake.countAgain')}
          onPress={() => dispatch(resetFinishedLines())}
        />
      }
      primaryAction={
        <Button
          label={t('stockTake.countedBefore.continue')}
          onPress={onClose}
        />
      }
      onScan={onScan}
      onClose={onClose}
    />
  );
}
