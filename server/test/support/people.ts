import { addDays, seoulDay } from "@memorial/domain";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Context } from "../../src/lib/context";
import { OUTBOX_FILE } from "../../src/lib/gateways/outbox";
import { addAdmin } from "../../src/settings";
import { startSession, userIdForPhone } from "../../src/sign-in";
import { createClient } from "./client";

export const FUNERAL_HOME = { name: "늘푸른장례식장", address: "서울특별시 가상구 예시로 12", phone: "02-000-0000" };

let lastPhone = 70_000_000;
/** A number that no other test in this process has. */
export const newPhone = () => `010${++lastPhone}`;

/** People and halls on a running server. `services` may be the server's own, or opened on its data folder. */
export function peopleOn(url: string, services: Context) {
  /** A signed-in client, with the session's `grant` and `user`. */
  async function signedIn(phone: string) {
    const grant = await startSession(services, await userIdForPhone(services, phone));
    return { ...createClient(url, grant.token), grant, user: grant.user, phone };
  }

  async function newAdmin(name = "김직원") {
    const home = services.db.insertInto("funeralHome").values(FUNERAL_HOME);
    await home.onConflict((conflict) => conflict.doNothing()).execute();
    const phone = newPhone();
    await addAdmin(services, { phone, name });
    return signedIn(phone);
  }

  /** A hall whose funeral is on now, with its admin and its chief mourner signed in. */
  async function newHall(fields = {}, creator?: Awaited<ReturnType<typeof newAdmin>>) {
    const admin = creator ?? (await newAdmin());
    const today = seoulDay(services.clock.now());
    const usual = { deceasedName: "홍길동", room: "특1호실", startDate: today, endDate: addDays(today, 2) };
    const form = { ...usual, chiefMournerPhone: newPhone(), ...fields };
    const { status, body: hall } = await admin.post("/halls", form);
    if (status !== 201) throw new Error(`No hall was made: ${JSON.stringify(hall)}`);
    return { hall, admin, family: await signedIn(form.chiefMournerPhone) };
  }

  /** What the server has sent so far, to everyone or to one recipient. */
  function outbox(to?: string) {
    const path = join(services.settings.dataDir, OUTBOX_FILE);
    const lines = existsSync(path) ? readFileSync(path, "utf8").split("\n").slice(0, -1) : [];
    return lines.map((line) => JSON.parse(line)).filter((message) => !to || message.to === to);
  }

  const vendor = createClient(url, services.secrets.vendorKey);
  return { nobody: createClient(url), vendor, signedIn, newAdmin, newHall, outbox };
}
