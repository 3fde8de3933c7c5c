export default {
  input: './server/openapi.json',
  output: 'src/api/generated',
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', baseUrl: false, throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    {
      name: '@tanstack/react-query',
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
      mutationOptions: false,
    },
  ],
};
