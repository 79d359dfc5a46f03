import type { LocationAdapter } from '@/types/photoAdapters';

// Safari goes on reporting "prompt" after the user has allowed this visit.
let isAllowedThisVisit = false;

const fix = (options?: PositionOptions) =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );

export const location: LocationAdapter = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'prompt') return state;
    return isAllowedThisVisit ? 'granted' : 'unasked';
  },

  async ask() {
    // A browser asks only when a position is wanted. Its time limit starts after the answer, but zero never asks.
    isAllowedThisVisit = await fix({ timeout: 1000 }).then(
      () => true,
      (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
    );
    return isAllowedThisVisit ? 'granted' : 'denied';
  },

  async current() {
    const { coords } = await fix();
    return { lat: coords.latitude, lng: coords.longitude };
  },

  lastKnown: async () => null,
};
