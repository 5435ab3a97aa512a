import { getNetworkStateAsync } from 'expo-network';

export async function isOnline(): Promise<boolean> {
  const { isConnected } = await getNetworkStateAsync();
  return isConnected === true;
}
