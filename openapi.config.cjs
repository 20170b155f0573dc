/** Generates the app's API client. A route provides or invalidates its blueprint's tag, unless it is listed here. */
const TASK_TAGS = ['tasks', 'events', 'office', 'attention', 'search', 'positions', 'customers', 'reports'];

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/store/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/store/api/generated.ts',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  useUnknown: true,
  encodePathParams: true,
  endpointOverrides: [
    {
      pattern: (_name, { verb, operation }) => verb !== 'get' && ['tasks', 'office'].includes(operation.tags[0]),
      invalidatesTags: TASK_TAGS,
    },
    { pattern: 'commitImport', invalidatesTags: ['imports', 'addresses', ...TASK_TAGS] },
  ],
};
