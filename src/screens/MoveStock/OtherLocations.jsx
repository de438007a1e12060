import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getRowPosition } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { selectItemLocations } from '../../store/catalog/selectors';
import { BinOptionRow } from './BinOptionRow';

const MAX_LISTED_BINS = 5;

/** The other bins with the most stock of `item`. A press sets the form's `field` to that bin. */
export function OtherLocations({ item, form, field }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { binId, targetBinId } = form.values;
  const locations = useSelector(state => selectItemLocations(state, item.id))
    .filter(({ bin }) => bin.id !== binId && bin.id !== targetBinId)
    .sort((first, second) => second.systemQty - first.systemQty)
    .slice(0, MAX_LISTED_BINS);

  return (
    locations.length > 0 && (
      <>
        <SectionTitle>{t('moveStock.alsoStoredIn')}</SectionTitle>
        {locations.map(({ bin, systemQty }, index) => (
          <BinOptionRow
            key={bin.id}
            binId={bin.id}
            icon="archive-outline"
            subtitle={formatQuantity(systemQty, item.unit)}
            onPress={() => form.setBin(field, bin.id)}
            {...getRowPosition(index, locations.length)}
          />
        ))}
      </>
    )
  );
}
