import { type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';

import { createAppStore } from '@/store/createAppStore';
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
  return (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>{children}</Provider>
    </DependenciesContext>
  );
}
