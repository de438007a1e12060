import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

const APPEARANCES_BY_FILTER = {
  all: {
    titleKey: 'outbox.empty.all',
    textKey: 'outbox.emptyText.all',
    icon: 'cloud-check-outline',
    tone: 'success',
  },
  failed: {
    titleKey: 'outbox.empty.failed',
    textKey: 'outbox.emptyText.failed',
    icon: 'check-circle-outline',
    tone: 'success',
  },
  pending: {
    titleKey: 'outbox.empty.pending',
    textKey: 'outbox.emptyText.pending',
    icon: 'clock-outline',
  },
};

export function NoBookings({ filter }) {
  const { t } = useTranslation();
  const { titleKey, textKey, icon, tone } = APPEARANCES_BY_FILTER[filter];

  return (
    <EmptyState title={t(titleKey)} text={t(textKey)} icon={icon} tone={tone} />
  );
}
