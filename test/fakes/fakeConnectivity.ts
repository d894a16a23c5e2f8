import type { Connectivity } from '../../src/services/types';
import { createEmitter } from '../../src/utils/emitter';

export class FakeConnectivity implements Connectivity {
  reachabilityUrl: string | null = null;
  private isConnected = true;
  private readonly changes = createEmitter<boolean>();

  setReachabilityUrl(url: string): void {
    this.reachabilityUrl = url;
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}
