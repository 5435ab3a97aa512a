import type { View } from 'react-native';

/** Downloads the image, since expo-sharing can share only URLs in a browser. */
export async function shareViewAsImage(view: View): Promise<void> {
  const { captureRef } = await import('react-native-view-shot');
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = 'kotoeki-card.png';
  link.click();
}
