import { create, type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

/** Every generated API function sends its request through this one. */
export async function sendRequest<ResponseBody>(
  config: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<ResponseBody> {
  const response = await httpClient.request<ResponseBody>({ ...config, ...overrides });
  return response.data;
}
