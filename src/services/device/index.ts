export { DeviceContext, useDevice } from './DeviceContext';
export type * from './mapTypes';
export type * from './types';
