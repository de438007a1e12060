import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';

const centeredColumn = {
  width: '100%',
  alignSelf: 'center',
  padding: spacing.md,
};

/** The padding and the width limit of a screen's content, for `contentContainerStyle`. */
export const contentStyles = StyleSheet.create({
  list: { ...centeredColumn, maxWidth: sizes.listWidth },
  form: { ...centeredColumn, maxWidth: sizes.formWidth },
});
