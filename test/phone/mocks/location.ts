jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

// A fresh install: nobody has been asked, and the user would say no.
beforeEach(() => {
  const location = require('expo-location');
  const answer = (status: string) => ({ status, granted: false, canAskAgain: status !== 'denied', expires: 'never' });
  location.getForegroundPermissionsAsync.mockReset().mockResolvedValue(answer('undetermined'));
  location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue(answer('denied'));
  location.getCurrentPositionAsync.mockReset().mockRejectedValue(new Error('Location permission is required.'));
  location.getLastKnownPositionAsync.mockReset().mockResolvedValue(null);
});
