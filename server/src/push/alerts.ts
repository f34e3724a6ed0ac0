import type { UserContext } from "../lib/http";

export async function readAlerts({ db, actor }: UserContext, after: number | undefined) {
  const newest = await db.selectFrom("alerts").select("seq").orderBy("seq", "desc").limit(1).executeTakeFirst();
  const latest = newest?.seq ?? 0;
  if (after === undefined || after >= latest) return { alerts: [], latest };

  const alerts = await db
    .selectFrom("alerts")
    .innerJoin("halls", "halls.id", "alerts.hallId")
    .innerJoin("hallMembers", "hallMembers.hallId", "alerts.hallId")
    .where("hallMembers.userId", "=", actor.userId)
    .where("alerts.seq", ">", after)
    .where("alerts.seq", "<=", latest)
    .select(["halls.id as hallId", "alert", "deceasedName", "room"])
    .groupBy(["halls.id", "alert"])
    .orderBy(({ fn }) => fn.max("alerts.seq"))
    .execute();
  return { alerts, latest };
}
