import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({
  placeholder,
  value,
  onChangeText,
  ...inputProps
}) {
  const { t } = useTranslation();

  return (
    <TextField
      icon="magnify"
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
