import type { Context } from "../lib/context";

interface NewAdmin {
  phone: string;
  email?: string;
  name?: string;
}

/** Makes the person with this number an admin, and returns their id. */
export async function addAdmin({ db }: Context, admin: NewAdmin): Promise<string> {
  const user = await db
    .insertInto("users")
    .values({ ...admin, role: "admin" })
    .onConflict((conflict) => conflict.column("phone").doUpdateSet({ ...admin, role: "admin", deactivatedAt: null }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return user.id;
}
