import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import {
  selectBinsById,
  selectCatalogDownload,
  selectItemsById,
} from '../../store/catalog/selectors';

function MatchText({ title, detail }) {
  return (
    <View>
      {Boolean(title) && (
        <Text variant="bodyBold" numberOfLines={3}>
          {title}
        </Text>
      )}
      <Text variant="secondary" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

/** Names the items or the bin of a `matchScan` result. */
export function MatchDetails({ match }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const itemsById = useSelector(selectItemsById);
  const binsById = useSelector(selectBinsById);
  const { isComplete } = useSelector(selectCatalogDownload);

  function renderItem({ itemId, quantity }) {
    const { number, description, unit } = itemsById.get(itemId);
    return (
      <MatchText
        key={`${itemId}/${quantity}`}
        title={description}
        detail={t('settings.testItemDetail', {
          number,
          quantity: formatQuantity(quantity, unit),
        })}
      />
    );
  }

  if (match.type === 'item') {
    return renderItem(match);
  }
  if (match.type === 'ambiguous') {
    return match.matches.map(renderItem);
  }
  if (match.type === 'bin') {
    const { code, label } = binsById.get(match.binId);
    return <MatchText title={code} detail={label} />;
  }
  return (
    <MatchText
      detail={
        isComplete ? t('settings.testUnknownText') : t('settings.testNoCatalog')
      }
    />
  );
}
