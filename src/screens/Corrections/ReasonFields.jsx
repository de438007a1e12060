import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import {
  CORRECTION_REASONS,
  findNoteError,
  MAX_NOTE_LENGTH,
} from '../../domain/correction';
import { CORRECTION_REASON_KEYS, NOTE_ERROR_KEYS } from '../../i18n/textKeys';
import { useScannableField } from '../../scanner/useScannableField';
import { spacing } from '../../theme';

/** The reason and the note. A missing value shows its error only once the form `isSubmitted`. */
export function ReasonFields({ form, isSubmitted, noteRef, onChange }) {
  const { t } = useTranslation();
  const noteProps = useScannableField({
    value: form.note,
    onChangeText: note => onChange({ note }),
  });
  const isReasonMissing = isSubmitted && form.reason === null;
  const noteError = findNoteError(form);
  const isNoteErrorShown =
    noteError !== null && (isSubmitted || noteError === 'noteTooLong');

  return (
    <>
      <View role="radiogroup" aria-label={t('corrections.reason')}>
        <Text
          aria-live="polite"
          variant="label"
          color={isReasonMissing ? 'error' : 'text'}
          style={styles.label}
        >
          {isReasonMissing
            ? t('corrections.errors.reasonMissing')
            : t('corrections.reason')}
        </Text>
        <View style={styles.chips}>
          {CORRECTION_REASONS.map(reason => (
            <Chip
              key={reason}
              label={t(CORRECTION_REASON_KEYS[reason])}
              isSelected={reason === form.reason}
              onPress={() => onChange({ reason })}
              style={styles.chip}
            />
          ))}
        </View>
      </View>
      <TextField
        ref={noteRef}
        icon="note-text-outline"
        aria-label={t('corrections.note')}
        placeholder={
          form.reason === 'other'
            ? t('corrections.noteRequired')
            : t('corrections.noteOptional')
        }
        enterKeyHint="done"
        error={
          isNoteErrorShown &&
          t(NOTE_ERROR_KEYS[noteError], { maxLength: MAX_NOTE_LENGTH })
        }
        {...noteProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.xs },
});
