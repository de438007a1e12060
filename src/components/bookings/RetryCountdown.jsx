import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS, SECOND_MS } from '../../domain/duration';

/** The text that counts down to the timestamp `retryTime`. Render it inside a `Text`. */
export function RetryCountdown({ retryTime }) {
  const { t } = useTranslation();
  const [currentTime, setCurrentTime] = useState(Date.now);
  const remainingMs = Math.max(retryTime - currentTime, SECOND_MS);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return remainingMs > MINUTE_MS
    ? t('outbox.nextTryMinutes', {
        minutes: Math.ceil(remainingMs / MINUTE_MS),
      })
    : t('outbox.nextTrySeconds', {
        seconds: Math.ceil(remainingMs / SECOND_MS),
      });
}
