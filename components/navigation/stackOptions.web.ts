import type { NativeStackNavigationOptions } from 'expo-router';
import { createElement } from 'react';

import { BrowserHeader } from './BrowserHeader';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  header: (headerProps) => createElement(BrowserHeader, headerProps),
};
