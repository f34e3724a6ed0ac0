import { alreadySetUp, setupLinkWrong, type completeSetup, type InputOf } from "@memorial/domain";
import type { Context } from "../lib/context";
import { sameSecret } from "../lib/secrets";
import { writeFuneralHome } from "./funeral-home";
import { addAdmin, lockStaff } from "./staff";

const setupToken = ({ secrets }: Context) => secrets.sign("setup", "");

export async function isAwaitingSetup({ db }: Context): Promise<boolean> {
  return !(await db.selectFrom("users").where("role", "=", "admin").select("id").limit(1).executeTakeFirst());
}

/** The link that sets up the funeral home and its first admin, or null once there is an admin. */
export async function setupLink(ctx: Context): Promise<string | null> {
  return (await isAwaitingSetup(ctx)) ? `${ctx.settings.publicUrl}/app/setup?token=${setupToken(ctx)}` : null;
}

/** Returns the first admin's id. */
export async function setUp(ctx: Context, { token, funeralHome, ...admin }: InputOf<typeof completeSetup>["body"]) {
  if (!sameSecret(token, setupToken(ctx))) throw setupLinkWrong();
  await lockStaff(ctx);
  if (!(await isAwaitingSetup(ctx))) throw alreadySetUp();
  await writeFuneralHome(ctx, funeralHome);
  return addAdmin(ctx, admin);
}
