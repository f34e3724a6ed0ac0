import type { Context } from "../lib/context";

/** The link that sets up the funeral home and its first admin, or null once there is an admin. */
export async function setupLink({ db, settings, secrets }: Context): Promise<string | null> {
  const admin = await db.selectFrom("users").where("role", "=", "admin").select("id").executeTakeFirst();
  return admin ? null : `${settings.publicUrl}/app/setup?token=${secrets.sign("setup", "")}`;
}
