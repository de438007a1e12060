import { useSelector } from 'react-redux';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { selectBinsById } from '../../store/catalog/selectors';
import { useBinCode } from './useBinCode';

/** A pressable row with a bin's code and label. By default it is a whole card. */
export function BinOptionRow({ binId, icon, tone, ...rowProps }) {
  const code = useBinCode(binId);
  const label = useSelector(state => selectBinsById(state).get(binId)?.label);

  return (
    <ListRow
      title={code}
      subtitle={label}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      isFirst
      isLast
      {...rowProps}
    />
  );
}
