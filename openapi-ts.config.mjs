export default {
  input: './server/openapi.json',
  // Deleting the directory first would break a running Metro.
  output: { path: 'src/api/generated', clean: false },
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', baseUrl: false, throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@tanstack/react-query', mutationOptions: false },
  ],
};
