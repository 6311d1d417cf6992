import { type AxiosInstance, type AxiosRequestConfig, create } from 'axios';

import type { Services } from '@/services/services';

import { convertToApiError } from './ApiError';
import type { Method, Path, RouteInput, RouteOutput } from './routeTypes';

export const REQUEST_TIMEOUT_MS = 10_000;

interface RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
}

type Options<M extends Method, P extends Path<M>> = RouteInput<M, P> & { timeoutMs?: number };

/** Makes the options argument optional for a route that needs no input. */
type Arguments<M extends Method, P extends Path<M>> =
  object extends Options<M, P> ? [options?: Options<M, P>] : [options: Options<M, P>];

type Call<M extends Method> = <P extends Path<M>>(
  template: P,
  ...options: Arguments<M, P>
) => Promise<RouteOutput<M, P>>;

interface Authentication {
  token: string;
  onUnauthorized?: () => void;
}

/** Throws on anything but JSON, so that a captive portal's "200 OK" is not a successful upload. */
function parseResponseBody(text: string, _headers: unknown, status?: number): unknown {
  return status === 204 ? undefined : JSON.parse(text);
}

/** Calls the server's routes with their generated types. Every failure rejects with an ApiError. */
export class ApiClient {
  readonly get = this.createCall('get');
  readonly post = this.createCall('post');
  readonly put = this.createCall('put');
  readonly delete = this.createCall('delete');
  private readonly http: AxiosInstance;

  constructor(
    services: Pick<Services, 'apiBaseUrl' | 'httpAdapter'>,
    readonly authentication?: Authentication,
  ) {
    this.http = create({
      baseURL: services.apiBaseUrl,
      adapter: services.httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      headers: authentication && { Authorization: `Bearer ${authentication.token}` },
      // React Native's own JSON mode turns any other body into null without an error.
      responseType: 'text',
      transformResponse: parseResponseBody,
    });
  }

  /** Returns the absolute URL of a path that the server gave relative to the API. */
  resolveUrl(path: string): string {
    return this.http.getUri({ url: path });
  }

  private createCall<M extends Method>(method: M): Call<M> {
    return (template, ...[options]) => {
      const { path = {}, query, body, timeoutMs } = (options ?? {}) as RequestOptions;
      const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(path[name] ?? ''),
      );
      return this.sendRequest({ method, url, params: query, data: body, timeout: timeoutMs });
    };
  }

  private async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return (await this.http.request<Body>(config)).data;
    } catch (cause) {
      const error = convertToApiError(cause);
      if (error.code === 'unauthorized') this.authentication?.onUnauthorized?.();
      throw error;
    }
  }
}
