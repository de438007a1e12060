import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { getRowPosition, ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A choice of one of `options`, each `{value, title, subtitle?}`. Choosing closes the sheet. */
export function OptionSheet({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();

  function chooseValue(value) {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} closeLabel={t('common.close')}>
      <View role="radiogroup">
        {options.map(({ value, ...rowProps }, index) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            trailing={value === selectedValue && <Icon name="check" />}
            onPress={() => chooseValue(value)}
            {...getRowPosition(index, options.length)}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
