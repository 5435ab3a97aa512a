import { useSafeAreaFrame } from 'react-native-safe-area-context';

export function useAppWidth(): number {
  return useSafeAreaFrame().width;
}
