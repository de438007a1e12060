import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';

export const STATE_APPEARANCES = {
  uncounted: {
    labelKey: 'stockTake.states.uncounted',
    tone: 'neutral',
    icon: 'circle-outline',
  },
  counted: {
    labelKey: 'stockTake.states.counted',
    tone: 'info',
    icon: 'pencil',
  },
  queued: {
    labelKey: 'stockTake.states.queued',
    tone: 'warning',
    icon: 'clock-outline',
  },
  booked: {
    labelKey: 'stockTake.states.booked',
    tone: 'success',
    icon: 'check-circle',
  },
  failed: {
    labelKey: 'stockTake.states.failed',
    tone: 'error',
    icon: 'alert-circle',
  },
  tracked: {
    labelKey: 'stockTake.states.tracked',
    tone: 'neutral',
    icon: 'lock-outline',
  },
};

export function getBadgeState(item, line) {
  return item.isTracked && line.state === 'uncounted' ? 'tracked' : line.state;
}

export function LineBadge({ item, line }) {
  const { t } = useTranslation();
  const { labelKey, tone, icon } = STATE_APPEARANCES[getBadgeState(item, line)];

  return <Badge label={t(labelKey)} tone={tone} icon={icon} />;
}
