import { changeSettings, selectSettings, type Settings } from '@/store/settings';

import { useAppDispatch, useAppSelector } from './useAppStore';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectSettings(state)[name]);
  return [value, (nextValue) => dispatch(changeSettings({ [name]: nextValue }))];
}
