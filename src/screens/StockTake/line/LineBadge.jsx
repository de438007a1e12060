import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';

export const STATE_APPEARANCES = {
  uncounted: { tone: 'neutral', icon: 'circle-outline' },
  counted: { tone: 'info', icon: 'pencil' },
  queued: { tone: 'warning', icon: 'clock-outline' },
  booked: { tone: 'success', icon: 'check-circle' },
  failed: { tone: 'error', icon: 'alert-circle' },
  tracked: { tone: 'neutral', icon: 'lock-outline' },
};

export function getBadgeState(item, line) {
  return item.isTracked && line.state === 'uncounted' ? 'tracked' : line.state;
}

export function LineBadge({ item, line }) {
  const { t } = useTranslation();
  const state = getBadgeState(item, line);

  return (
    <Badge
      label={t(`stockTake.states.${state}`)}
      {...STATE_APPEARANCES[state]}
    />
  );
}
