export interface SourceFont {
  /** The PostScript name is `family-style`. */
  family: string;
  style: string;
  fontPath: string;
  licensePath: string;
}

export const NOTO_SANS_JP_REGULAR: SourceFont = {
  family: 'NotoSansJP',
  style: 'Regular',
  fontPath: require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
  licensePath: require.resolve('@expo-google-fonts/noto-sans-jp/LICENSE_FONT'),
};

export const NOTO_SANS_JP_BOLD: SourceFont = {
  ...NOTO_SANS_JP_REGULAR,
  style: 'Bold',
  fontPath: require.resolve('@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf'),
};

export const KLEE_ONE_SEMIBOLD: SourceFont = {
  family: 'KleeOne',
  style: 'SemiBold',
  fontPath: require.resolve('@expo-google-fonts/klee-one/600SemiBold/KleeOne_600SemiBold.ttf'),
  licensePath: require.resolve('@expo-google-fonts/klee-one/LICENSE_FONT'),
};
