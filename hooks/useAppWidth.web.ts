import { useWindowDimensions } from 'react-native';

const MAX_TABLET_WIDTH = 1024;
const PHONE_COLUMN_WIDTH = 430;

/** A window wider than a tablet shows the app in a centred phone-width column. */
export function useAppWidth(): number {
  const { width } = useWindowDimensions();
  return width > MAX_TABLET_WIDTH ? PHONE_COLUMN_WIDTH : width;
}
