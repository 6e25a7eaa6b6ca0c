export const haptics = { notificationAsync: jest.fn(async (_type: 'success' | 'warning' | 'error') => {}) };
