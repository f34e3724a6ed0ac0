import type { Route } from "./http";
import type { Queue } from "./jobs";

export interface Feature {
  routes: Route[];
  queues?: Queue[];
}
