import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { usePalette } from '@/providers/PaletteProvider';

import { type IconDefinition, type IconName, ICONS } from './iconDefinitions';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds the icon carries the accessible label. */
export function Icon({ name, size = 22, color = 'accent' }: IconProps): ReactNode {
  const tintColor = usePalette()[color];
  const { ios, material, path }: IconDefinition = ICONS[name];
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={size}
        tintColor={tintColor}
        fallback={
          path && (
            <Svg width={size} height={size} viewBox="0 0 24 24">
              <Path
                d={path}
                fill={tintColor}
                stroke={tintColor}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </Svg>
          )
        }
      />
    </View>
  );
}
