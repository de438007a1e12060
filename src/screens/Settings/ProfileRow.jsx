import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { selectIsLead, selectSession } from '../../store/session/selectors';

export function ProfileRow() {
  const { t } = useTranslation();
  const { displayName, tenantHost } = useSelector(selectSession);
  const isLead = useSelector(selectIsLead);
  const role = isLead ? t('settings.lead') : t('settings.operator');

  return (
    <ListRow
      isFirst
      isLast
      title={displayName}
      subtitle={`${role} · ${tenantHost}`}
      leading={
        <Avatar
          isLarge
          name={displayName}
          color="onPrimary"
          backgroundColor="primary"
        />
      }
    />
  );
}
