import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { createAppStore } from '@/store/createAppStore';
import { refreshExternalData } from '@/store/refresh';
import type { AppDependencies } from '@/store/types';

import { createRequiredContext } from './createRequiredContext';

const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesProvider');
export { useDependencies };

interface DependenciesProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Provides `dependencies` and the store that is made from them. */
export function DependenciesProvider({
  dependencies,
  children,
}: DependenciesProviderProps): ReactNode {
  const [store] = useState(() => createAppStore(dependencies));

  useEffect(() => {
    void store.dispatch(refreshExternalData());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void store.dispatch(refreshExternalData());
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>{children}</Provider>
    </DependenciesContext>
  );
}
