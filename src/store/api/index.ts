export * from './generated';
export { isConnectionError, toApiError, type ApiError } from './apiError';
