export interface ApiResponse {
  status: number;
  headers: Headers;
  body: any;
}

/** A plain HTTP client that returns error responses instead of throwing. */
export function createApiClient(
  baseUrl: string,
  getAccessToken?: () => Promise<string> | string,
) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<ApiResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method: method.toUpperCase(),
      headers: {
        ...(getAccessToken && {
          Authorization: `Bearer ${await getAccessToken()}`,
        }),
        ...(isJson && {'Content-Type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (hasJson ? response.json() : response.text()),
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Returns the body of a 2xx response and throws for any other. */
export async function getBody(request: Promise<ApiResponse>) {
  const {status, body} = await request;
  if (status >= 300) {
    throw new Error(
      `Expected a 2xx response, received ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}

/** Returns `"<status> <error code>"`, such as `"409 slot_taken"`, or only the status on success. */
export async function getOutcome(request: Promise<ApiResponse>) {
  const {status, body} = await request;
  return body?.error ? `${status} ${body.error.code}` : `${status}`;
}
