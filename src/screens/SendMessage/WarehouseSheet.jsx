import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { OptionSheet } from '../../components/OptionSheet';
import { editDraft } from '../../store/messages/draftSlice';
import { selectWarehouses } from '../../store/warehouses/selectors';

export function WarehouseSheet({ selectedId, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const options = useSelector(selectWarehouses).map(({ id, code, name }) => ({
    value: id,
    title: code,
    subtitle: name,
  }));

  return (
    <OptionSheet
      title={t('sendMessage.warehouse')}
      options={options}
      selectedValue={selectedId}
      onSelect={warehouseId => dispatch(editDraft({ warehouseId }))}
      onClose={onClose}
    />
  );
}
