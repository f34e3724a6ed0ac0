import { fillPath, LIMITS, type Endpoint, type RequestOf, type ResponseOf } from "@memorial/domain";
import axios, { AxiosError } from "axios";
import { currentLanguage } from "@/locales";
import { currentSession, endSession } from "@/state/session";
import { errorFromAnswer, mishap, type CallError } from "./call-error";
import { isOnline } from "./connection";
import { SERVER_URL } from "./server-address";

/** Any endpoint's request, for code that passes one along. */
export interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** In place of the current session's. */
  token?: string;
}

type Route = Pick<Endpoint, "method" | "path">;

export const http = axios.create({ baseURL: SERVER_URL, timeout: LIMITS.requestTimeoutMs, validateStatus: null });

export function requestHeaders(idempotencyKey?: string, token = currentSession()?.token): Record<string, string> {
  return {
    "Accept-Language": currentLanguage(),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
  };
}

export const urlOf = (route: Route, { params, query }: AnyRequest = {}): string =>
  http.getUri({ url: fillPath(route.path, params), params: query });

/** Reads a failed answer, and signs out if our server turned down the token that is still in use. */
export function refusalOf(status: number, body: unknown, sentHeaders: Record<string, string>): CallError {
  const error = errorFromAnswer(status, body);
  const sentToken = sentHeaders.Authorization;
  if (error.status === 401 && sentToken && sentToken === requestHeaders().Authorization) {
    void endSession({ expired: true });
  }
  return error;
}

function failureInTransit(error: unknown): never {
  if (axios.isCancel(error)) throw mishap("cancelled");
  if (!isOnline()) throw mishap("offline");
  const code = axios.isAxiosError(error) ? error.code : undefined;
  throw mishap(code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT ? "timedOut" : "unreachable");
}

export async function callRoute(route: Route, request: AnyRequest, options: CallOptions = {}): Promise<unknown> {
  if (!isOnline()) throw mishap("offline");
  const headers = requestHeaders(options.idempotencyKey, options.token);
  const { status, data } = await http
    .request<unknown>({
      method: route.method,
      url: fillPath(route.path, request.params),
      params: request.query,
      data: request.body,
      // Left alone, axios labels a POST with no body as a form.
      headers: request.body === undefined ? { ...headers, "Content-Type": false } : headers,
      signal: options.signal,
    })
    .catch(failureInTransit);
  if (status >= 300) throw refusalOf(status, data, headers);
  // A Wi-Fi portal answers 200 with a page of its own.
  if (typeof data !== "object") throw mishap("unreachable");
  return data;
}

/** Makes one call to the server. It fails only with a CallError. */
export function call<E extends Endpoint>(endpoint: E, request: RequestOf<E>, options?: CallOptions) {
  return callRoute(endpoint, request as AnyRequest, options) as Promise<ResponseOf<E>>;
}
