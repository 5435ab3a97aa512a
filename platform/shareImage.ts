import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function shareViewAsImage(view: View): Promise<void> {
  const fileUri = await captureRef(view, { format: 'png', useRenderInContext: true });
  await shareAsync(fileUri, { mimeType: 'image/png', UTI: 'public.png' });
}
