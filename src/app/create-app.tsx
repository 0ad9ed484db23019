import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { createCatalog, type Content } from '@/shared/content';
import { getUserDatabase } from '@/shared/database';
import type { Services } from '@/shared/services';
import { DependenciesContext, type Dependencies } from '@/shared/store';

import { Startup } from './Startup';
import { createStore } from './store/create-store';

export function createApp(
  services: Services,
  { getImage, ...contentData }: Content
): ComponentType {
  void preventAutoHideAsync();
  const dependencies: Dependencies = {
    services,
    database: getUserDatabase(services),
    catalog: createCatalog(contentData),
    getImage
  };
  const store = createStore(dependencies);

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <DependenciesContext value={dependencies}>
            <StoreProvider store={store}>
              <Startup store={store} />
            </StoreProvider>
          </DependenciesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
