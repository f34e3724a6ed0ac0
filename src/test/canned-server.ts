import { notFound, Refusal, type Endpoint } from "@memorial/domain";
import { currentLanguage } from "@/locales";
import { http } from "@/services/call";

export interface SeenRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

/** A body, a domain Refusal, an Error for a failure on the way, or a function of the request that gives one. */
export type Canned = [Endpoint, object | ((request: SeenRequest) => unknown)];

const matches = ({ method, path }: Endpoint, request: SeenRequest) =>
  method === request.method && new RegExp(`^${path.replace(/:\w+/g, "[^/]+")}$`).test(request.path);

/** Answers the app's calls in place of the network. A later answer for an endpoint replaces an earlier one. */
export function cannedServer(initial: Canned[] = []) {
  const answers = [...initial];
  const requests: SeenRequest[] = [];

  http.defaults.adapter = async (config) => {
    const request = {
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      query: config.params ?? {},
      body: config.data ? JSON.parse(config.data) : undefined,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const canned = answers.findLast(([endpoint]) => matches(endpoint, request))?.[1] ?? notFound();
    const answer = typeof canned === "function" ? await canned(request) : canned;
    const reply = { config, headers: {}, statusText: "" };
    if (answer instanceof Refusal) return { ...reply, status: answer.status, data: answer.toBody(currentLanguage()) };
    if (answer instanceof Error) throw answer;
    return { ...reply, status: 200, data: answer };
  };

  return {
    answer: (...canned: Canned) => void answers.push(canned),
    requestsTo: (endpoint: Endpoint) => requests.filter((request) => matches(endpoint, request)),
  };
}
