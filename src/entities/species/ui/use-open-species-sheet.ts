import { StackActions, useNavigation } from '@react-navigation/native';

import type { RootRoutes } from '@/shared/navigation';

/** Pushes a sheet; `navigate` would replace the params of a sheet that is already on top. */
export function useOpenSpeciesSheet() {
  const navigation = useNavigation();
  return (params: RootRoutes['SpeciesSheet']) => {
    // The second press of a double tap arrives after this screen has lost the focus.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('SpeciesSheet', params));
  };
}
