import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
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
  // On Android a symbol is a text glyph, which the system would scale beyond its box.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        style={[styles.box, { width: size, height: size }]}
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

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
