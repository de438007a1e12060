import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a screen, or goes back to it if it is already in the stack. */
export function useOpenScreen() {
  const navigation = useNavigation();

  return (routeName, params) =>
    navigation.navigate(routeName, params, { pop: true });
}
