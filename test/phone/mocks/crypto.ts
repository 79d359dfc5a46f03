jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID } = require('node:crypto');
  return { getRandomValues, randomUUID };
});
