import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

const APPEARANCES_BY_FILTER = {
  all: { icon: 'cloud-check-outline', tone: 'success' },
  failed: { icon: 'check-circle-outline', tone: 'success' },
  pending: { icon: 'clock-outline' },
};

export function NoBookings({ filter }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      title={t(`outbox.empty.${filter}`)}
      text={t(`outbox.emptyText.${filter}`)}
      {...APPEARANCES_BY_FILTER[filter]}
    />
  );
}
