import { getNetworkStateAsync } from 'expo-network';

/** Android validates internet access; iOS only reports that a network is connected. */
export async function isOnline(): Promise<boolean> {
  const { isInternetReachable } = await getNetworkStateAsync();
  return isInternetReachable === true;
}
