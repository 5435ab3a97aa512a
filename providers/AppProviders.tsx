import type { ReactNode } from 'react';

import type { AppDependencies } from '@/store/types';

import { DependenciesProvider } from './DependenciesProvider';
import { LanguageProvider } from './LanguageProvider';
import { PaletteProvider } from './PaletteProvider';
import { PlaybackProvider } from './PlaybackProvider';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: AppProvidersProps): ReactNode {
  return (
    <DependenciesProvider dependencies={dependencies}>
      <PaletteProvider>
        <PlaybackProvider>
          <LanguageProvider>{children}</LanguageProvider>
        </PlaybackProvider>
      </PaletteProvider>
    </DependenciesProvider>
  );
}
