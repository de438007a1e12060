import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRowPosition, ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';

/** A sheet whose answers are `rows`, each the props of a `ListRow`. */
export function RowsSheet({ rows, children, ...sheetProps }) {
  const { t } = useTranslation();

  return (
    <Sheet closeLabel={t('common.cancel')} {...sheetProps}>
      {children}
      <View>
        {rows.map((rowProps, index) => (
          <ListRow
            key={index}
            {...getRowPosition(index, rows.length)}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
