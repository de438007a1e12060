import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { BookingError } from '../../../components/bookings/BookingError';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { selectIsStockKnown } from '../selectors';
import { MoreButton } from './LineButtons';
import { UnexpectedItemNote } from './UnexpectedItemNote';

/** Explains a line that failed, cannot be counted or is not expected in this bin. */
export function LineNote({ item, line }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isStockKnown = useSelector(selectIsStockKnown);

  if (line.state === 'failed') {
    return (
      <Banner
        isInline
        tone="error"
        icon="alert-circle"
        text={<BookingError booking={line.booking} />}
        onPress={() => openScreen('Outbox')}
      />
    );
  }
  if (item.isTracked) {
    const hasActions = line.isRemovable || line.state === 'counted';
    return (
      <Banner
        isInline
        tone="warning"
        icon="lock-outline"
        text={t('errors.tracked_item')}
        trailing={hasActions && <MoreButton item={item} />}
      />
    );
  }
  return (
    isStockKnown &&
    line.isRemovable && <UnexpectedItemNote item={item} line={line} />
  );
}
