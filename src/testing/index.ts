export { buildDriverStop, buildDriverTask, createDriverStore } from './driverFixtures';
export { createFakeAdapters, FAKE_POSITION, type FakeAdapters } from './fakeAdapters';
export { FAKE_PHOTO_URI, FAKE_SIGNATURE_URI } from './fakeDeviceViews';
export { createErrorResponse, NETWORK_FAILURE, TIMEOUT_FAILURE, type FakeRequest, type FakeRoutes } from './fakeHttp';
export { renderScreen } from './renderScreen';
export { buildMe, TEST_COMPANY, TEST_TOKEN } from './sessionFixtures';
export { createTestStore, type TestStore } from './testStore';
