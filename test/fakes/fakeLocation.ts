import type {
  Location,
  LocationResult,
  Position,
} from '../../src/services/types';

/** Also the position of every site from `buildSite`. */
export const DEVICE_POSITION: Position = { lat: 6.6018, lng: 3.3515 };

export class FakeLocation implements Location {
  /** A pending promise keeps the fix in progress. */
  result: LocationResult | Promise<LocationResult> = {
    status: 'located',
    position: DEVICE_POSITION,
  };
  requestCount = 0;

  async getPosition(): Promise<LocationResult> {
    this.requestCount += 1;
    return this.result;
  }

  async getPositionIfPermitted(): Promise<Position | null> {
    const result = await this.result;
    return result.status === 'located' ? result.position : null;
  }
}
