jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

// The camera is allowed, and the user backs out of it.
beforeEach(() => {
  const picker = require('expo-image-picker');
  const allowed = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
  picker.requestCameraPermissionsAsync.mockReset().mockResolvedValue(allowed);
  picker.launchCameraAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
  picker.launchImageLibraryAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
  picker.getPendingResultAsync.mockReset().mockResolvedValue(null);
});
