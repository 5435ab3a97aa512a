import { type NativeStackNavigationProp, Stack, useNavigation } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchBarCommands } from 'react-native-screens';

import type { SearchFieldProps } from '@/components/ui/SearchField';
import { usePalette } from '@/providers/PaletteProvider';

export function HeaderSearchField({ placeholder, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const searchBarRef = useRef<SearchBarCommands>(null);

  useEffect(() => {
    // `autoFocus` is Android-only. On iOS the bar accepts focus once the push transition has ended.
    const unsubscribe = navigation.addListener('transitionEnd', () => {
      searchBarRef.current?.focus();
      unsubscribe();
    });
    return unsubscribe;
  }, [navigation]);

  return (
    <Stack.SearchBar
      ref={searchBarRef}
      autoFocus
      autoCapitalize="none"
      placement="stacked"
      hideWhenScrolling={false}
      hideNavigationBar={false}
      obscureBackground={false}
      placeholder={placeholder}
      cancelButtonText={t('common.cancel')}
      textColor={palette.text}
      hintTextColor={palette.secondaryText}
      headerIconColor={palette.text}
      onChangeText={(event) => onChangeText(event.nativeEvent.text)}
    />
  );
}
