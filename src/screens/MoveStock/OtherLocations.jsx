import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getRowPosition } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { selectItemLocations } from '../../store/catalog/selectors';
import { selectSystemQty } from '../../store/counts/stockSelectors';
import { BinOptionRow } from './BinOptionRow';

const MAX_LISTED_BINS = 5;

/** The other bins with the most stock of `item`. A press sets the form's `field` to that bin. */
export function OtherLocations({ item, form, field }) {
  const { t } = useTranslation();
  const { binId, targetBinId } = form.values;
  const locations = useSelector(state => selectItemLocations(state, item.id))
    .filter(({ bin }) => bin.id !== binId && bin.id !== targetBinId)
    .sort((first, second) => second.systemQty - first.systemQty)
    .slice(0, MAX_LISTED_BINS);

  return (
    locations.length > 0 && (
      <>
        <SectionTitle>{t('moveStock.alsoStoredIn')}</SectionTitle>
        {locations.map(({ bin }, index) => (
          <LocationRow
            key={bin.id}
            item={item}
            binId={bin.id}
            onPress={() => form.setBin(field, bin.id)}
            {...getRowPosition(index, locations.length)}
          />
        ))}
      </>
    )
  );
}

function LocationRow({ item, binId, ...rowProps }) {
  const { formatQuantity } = useFormatters();
  // Unlike the catalog's quantity, this one includes the queued bookings.
  const systemQty = useSelector(state =>
    selectSystemQty(state, binId, item.id),
  );

  return (
    <BinOptionRow
      binId={binId}
      icon="archive-outline"
      subtitle={formatQuantity(systemQty, item.unit)}
      {...rowProps}
    />
  );
}
