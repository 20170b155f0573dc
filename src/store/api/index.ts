import { api } from './generated';

// The profile includes the company, so a change of the company's settings must reload it.
api.enhanceEndpoints({ endpoints: { getMe: { providesTags: ['session', 'companies'] } } });

export { isConnectionError, toApiError, type ApiError } from './apiError';
export * from './generated';
