import type { NativeStackNavigationOptions } from 'expo-router';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
};
