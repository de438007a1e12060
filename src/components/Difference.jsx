import { useFormatters } from '../hooks/useFormatters';
import { Text } from './Text';

export function getDifferenceColor(difference) {
  if (difference === 0) {
    return 'success';
  }
  return difference < 0 ? 'error' : 'info';
}

export function Difference({ value, variant = 'label', ...textProps }) {
  const { formatDifference } = useFormatters();

  return (
    <Text variant={variant} color={getDifferenceColor(value)} {...textProps}>
      {formatDifference(value)}
    </Text>
  );
}
