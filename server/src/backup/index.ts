import type { Feature } from "../lib/feature";
import { dailyBackupQueue } from "./daily";

export { writeBackup } from "./archive";
export { checkFiles, type Damage } from "./check";
export { dailyBackups } from "./daily";
export { restoreBackup } from "./restore";

export const backupFeature: Feature = { routes: [], queues: [dailyBackupQueue] };
