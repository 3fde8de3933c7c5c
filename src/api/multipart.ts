const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * Options for a generated call that uploads a file. The generated serializer would turn React
 * Native's `{ uri, name, type }` part into JSON, and 10 MB takes more than 15 s on a slow network.
 */
export const multipartOptions = {
  timeout: UPLOAD_TIMEOUT_MS,
  bodySerializer: (body: unknown): FormData => {
    const form = new FormData();
    for (const [name, value] of Object.entries(
      body as Record<string, Blob[] | Blob | string | null>,
    )) {
      for (const part of [value ?? []].flat()) form.append(name, part);
    }
    return form;
  },
};
