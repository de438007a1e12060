import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Difference } from '../../components/Difference';
import { getRowPosition, ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { calculateDifference } from '../../domain/quantity';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_LISTED_LINES = 20;

export function LargeDifferencesSheet({ lines, ...sheetProps }) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  const listedLines = lines.slice(0, MAX_LISTED_LINES);
  const unlistedCount = lines.length - listedLines.length;

  return (
    <ConfirmSheet
      icon="alert-outline"
      tone="warning"
      title={t('bookingReview.confirmTitle', { count: lines.length })}
      confirmLabel={t('bookingReview.confirm')}
      {...sheetProps}
    >
      <View>
        {listedLines.map(({ item, systemQty, countedQty }, index) => (
          <ListRow
            key={item.id}
            title={item.description}
            subtitle={t('bookingReview.confirmDetails', {
              systemQty: formatNumber(systemQty),
              countedQty: formatQuantity(countedQty, item.unit),
            })}
            trailing={
              <Difference
                variant="screenTitle"
                value={calculateDifference(systemQty, countedQty)}
              />
            }
            {...getRowPosition(index, listedLines.length)}
          />
        ))}
      </View>
      {unlistedCount > 0 && (
        <Text color="textSecondary">
          {t('bookingReview.confirmMore', { count: unlistedCount })}
        </Text>
      )}
    </ConfirmSheet>
  );
}
