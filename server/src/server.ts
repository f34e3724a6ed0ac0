import type { AddressInfo } from "node:net";
import { createHttpApp } from "./app";
import { QUEUES, ROUTES } from "./features";
import { registerQueues, startWorker } from "./lib/jobs";
import { openServices, type Replacements, type Services } from "./lib/services";
import { checkReachability, originOf, type Settings } from "./lib/settings";

interface Parts extends Replacements {
  http?: boolean;
  worker?: boolean;
}

export interface RunningServer {
  services: Services;
  /** Where it listens, which is not always its public address. */
  url: string;
  close(): Promise<void>;
}

export async function startServer(settings: Settings, parts: Parts = {}): Promise<RunningServer> {
  const { http = true, worker = true } = parts;
  checkReachability(settings);
  const services = await openServices(settings, parts);
  try {
    await registerQueues(services, QUEUES);
    const app = http ? await createHttpApp(services, ROUTES) : undefined;
    await app?.listen({ host: settings.host, port: settings.port });
    const url = originOf(settings.host, (app?.server.address() as AddressInfo | undefined)?.port ?? settings.port);
    // With PORT=0 the address is known only now.
    if (settings.publicUrl.endsWith(":0")) settings.publicUrl = url;
    const jobs = worker ? startWorker(services, QUEUES) : undefined;
    return {
      services,
      url,
      async close() {
        await Promise.all([app?.close(), jobs?.stop()]);
        await services.close();
      },
    };
  } catch (error) {
    await services.close();
    throw error;
  }
}
