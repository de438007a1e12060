import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useColors } from '../theme';

/** A decorative icon. The control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 24, color = 'primary' }) {
  const colors = useColors();

  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
