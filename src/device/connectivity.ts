import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createObservable, type Observable } from '../domain/observable';

/** Reports whether a network path exists. expo-network sends no request, so Wi-Fi without an uplink reads as online. */
export function observeConnectivity(): Observable<boolean> {
  const isOnline = createObservable(true);
  const applyState = ({ isConnected }: NetworkState) => isOnline.setValue(isConnected !== false);
  addNetworkStateListener(applyState);
  void getNetworkStateAsync().then(applyState);
  return isOnline;
}
