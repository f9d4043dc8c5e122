import type { Point } from '../geo';

/** A link that the phone's own navigation app opens. Android lets the person choose which. */
export const directionsUrl = (platform: string, { lat, lng }: Point): string =>
  platform === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}`
    : `https://maps.apple.com/?daddr=${lat},${lng}`;
