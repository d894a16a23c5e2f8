import type { Connectivity, Network } from '../../../src/services/types';
import { deviceControls } from './deviceState';

function isOffline(): boolean {
  return deviceControls.getState().isOffline;
}

function assertOnline(): void {
  if (isOffline()) {
    throw new TypeError('Network request failed');
  }
}

export const network: Network = {
  async fetch(input, init) {
    assertOnline();
    const response = await window.fetch(input, init);
    // Going offline during a request loses the response after the server has acted on it.
    assertOnline();
    return response;
  },

  createWebSocket(url) {
    const socket = new WebSocket(url);
    const closeIfOffline = () => {
      if (isOffline()) {
        socket.close();
      }
    };
    socket.addEventListener('close', deviceControls.subscribe(closeIfOffline));
    closeIfOffline();
    return socket;
  },
};

export const connectivity: Connectivity = {
  // The panel's switch decides the state, so no address is probed.
  setReachabilityUrl() {},

  subscribe(listener) {
    let wasOffline = isOffline();
    listener(!wasOffline);
    return deviceControls.subscribe(() => {
      if (isOffline() !== wasOffline) {
        wasOffline = isOffline();
        listener(!wasOffline);
      }
    });
  },
};
