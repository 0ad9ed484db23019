import { useNavigation } from '@react-navigation/native';

/** After a double tap, or Back during a write, `goBack` would close the screen underneath too. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
