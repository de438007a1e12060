import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { getMessageLength, MAX_MESSAGE_LENGTH } from '../../domain/messageText';
import { spacing } from '../../theme';

function getCounterColor(excessLength) {
  if (excessLength < 0) {
    return 'textSecondary';
  }
  return excessLength === 0 ? 'warning' : 'error';
}

// TextInput's maxLength is not used: it counts UTF-16 units and silently cuts pasted text.
export function MessageField({ value, ...inputProps }) {
  const { t } = useTranslation();
  const length = getMessageLength(value);
  const excessLength = length - MAX_MESSAGE_LENGTH;

  return (
    <TextField
      multiline
      label={t('sendMessage.message')}
      placeholder={t('sendMessage.placeholder')}
      value={value}
      error={
        excessLength > 0 && t('sendMessage.tooLong', { count: excessLength })
      }
      inputStyle={styles.input}
      trailing={
        <Text
          aria-label={t('sendMessage.characterCount', {
            length,
            maxLength: MAX_MESSAGE_LENGTH,
          })}
          variant={excessLength < 0 ? 'secondary' : 'label'}
          color={getCounterColor(excessLength)}
          style={styles.counter}
        >
          {length} / {MAX_MESSAGE_LENGTH}
        </Text>
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 120,
    marginBottom: spacing.xxl,
    paddingBottom: 0,
    paddingLeft: spacing.xs,
  },
  counter: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});
