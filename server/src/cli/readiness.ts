import { spawnSync } from "node:child_process";

/**
 * Returns the call that tells systemd that the start has succeeded. The address is kept from child processes, because
 * PostgreSQL would report its own readiness and its own stops there.
 */
export function takeReadinessCall(): () => void {
  const { NOTIFY_SOCKET } = process.env;
  delete process.env.NOTIFY_SOCKET;
  return () => {
    if (NOTIFY_SOCKET) spawnSync("systemd-notify", ["--ready"], { env: { ...process.env, NOTIFY_SOCKET } });
  };
}
