import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openPrivateCluster } from "../../src/lib/cluster";

/** Starts one PostgreSQL for a whole test run. Each test server makes its own database in it. */
export default async function startSharedCluster() {
  const folder = await mkdtemp(join(tmpdir(), "memorial-tests-"));
  const cluster = await openPrivateCluster(folder);
  process.env.TEST_CLUSTER_URL = cluster.url;
  return async () => {
    await cluster.close();
    await rm(folder, { recursive: true, force: true });
  };
}
