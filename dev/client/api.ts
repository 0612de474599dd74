import type { components, paths } from '@semestead/mobile/src/api/schema.generated.ts';
import createClient, { type Client } from 'openapi-fetch';

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

/** Returns a typed client that throws on every error status, because set-up code expects none. */
export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        const body = await response.text();
        throw new Error(`${request.method} ${request.url} answered ${response.status}: ${body}`);
      }
    },
  });
  return client;
}

/** Returns the body of a call's response. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new Error('expected a response body, got none');
  }
  return data;
}
