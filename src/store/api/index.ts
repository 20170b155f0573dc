import { FILE_TRANSFER_TIMEOUT_MS } from '../../config/api';
import { api } from './generated';

// The profile includes the company, so a change of the company's settings must reload it.
api.enhanceEndpoints({ endpoints: { getMe: { providesTags: ['session', 'companies'] } } });

// Creating 20,000 stops in one transaction can outlast the usual timeout.
api.enhanceEndpoints({
  endpoints: {
    commitImport: (endpoint) => {
      const buildRequest = endpoint.query;
      if (buildRequest) endpoint.query = (args) => ({ ...buildRequest(args), timeout: FILE_TRANSFER_TIMEOUT_MS });
    },
  },
});

export { toApiError, type ApiError } from './apiError';
export * from './generated';
