import {
  accountAlertText,
  accountDifferences,
  HALL_FACTS,
  mergeNotice,
  nameOrNumber,
  noticeContentSchema,
  refusalForNotice,
  videoNotReady,
  type EditStamps,
  type FactEdits,
  type InputOf,
  type MergedNotice,
  type NoticeContent,
  type updateNotice,
} from "@memorial/domain";
import { randomUUID } from "node:crypto";
import { changeHallFacts, lockHall } from "../halls";
import { recordDeed } from "../lib/history";
import type { HallContext } from "../lib/http";
import { queueMessages } from "../lib/outgoing";
import { readFuneralHome } from "../settings";
import { readNoticeRow, type NoticeRow } from "./read";
import { forgetLostEdits, keepLostEdits } from "./replaced";

/** Every write holds the hall's row, so that two editors merge one after the other. */
export async function lockNotice(ctx: HallContext): Promise<NoticeRow & { factEdits: FactEdits; ownerUserId: string }> {
  const { factEdits, ownerUserId } = await lockHall(ctx, ctx.hall.id);
  return { ...(await readNoticeRow(ctx, ctx.hall.id)), factEdits, ownerUserId };
}
type LockedNotice = Awaited<ReturnType<typeof lockNotice>>;

/** The notice's stamps, with those of the hall's facts that another screen has edited since. */
function stampsOf(row: LockedNotice): EditStamps {
  const stamps = Object.fromEntries(row.stamps);
  for (const [fact, { at, userId }] of Object.entries(row.factEdits)) {
    if (Date.parse(at) !== stamps[fact]?.at) stamps[fact] = { at: Date.parse(at), userId };
  }
  return stamps;
}

async function saveHallFacts(ctx: HallContext, before: EditStamps, { content, stamps }: MergedNotice): Promise<void> {
  const won = HALL_FACTS.filter((fact) => stamps[fact] !== before[fact]);
  if (won.length === 0) return;
  const at = new Date(Math.max(...won.map((fact) => stamps[fact]?.at ?? 0)));
  const facts = Object.fromEntries(won.map((fact) => [fact, content[fact]]));
  await changeHallFacts(ctx, ctx.hall.id, facts, { userId: ctx.actor.userId, at });
}

async function recordAccountChanges(ctx: HallContext, row: LockedNotice, content: NoticeContent): Promise<void> {
  const differences = accountDifferences(row.accounts, content.accounts);
  if (differences.length === 0) return;
  const change = { hallId: row.hallId, userId: ctx.actor.userId };
  const rows = differences.map(({ before, after }) => ({
    ...change,
    before: before && JSON.stringify(before),
    after: after && JSON.stringify(after),
    at: ctx.clock.now(),
  }));
  await ctx.db.insertInto("accountChanges").values(rows).execute();
  const summary = { ko: "부고의 계좌를 바꾸었습니다", en: "Changed the notice's accounts" };
  await recordDeed(ctx, { ...change, subject: "accounts", summary });

  // A notice that was taken down counts too, or taking it down for a minute would hide the change.
  if (!row.firstPublishedAt || ctx.actor.userId === row.ownerUserId) return;
  const chief = await ctx.db.selectFrom("users").where("id", "=", row.ownerUserId).select("phone").execute();
  const text = accountAlertText({
    homeName: (await readFuneralHome(ctx))?.name,
    deceasedName: content.deceasedName,
    editor: nameOrNumber(ctx.actor),
    differences,
  });
  const alerts = chief.map(({ phone }) => ({ to: phone, text }));
  await queueMessages(ctx, alerts, { hallId: row.hallId, urgent: true });
}

async function checkVideoReady({ db }: HallContext, videoId: string): Promise<void> {
  const ready = db.selectFrom("memorialVideos").where("id", "=", videoId).where("state", "=", "ready");
  await ready.select("id").executeTakeFirstOrThrow(videoNotReady);
}

export async function editNotice(ctx: HallContext, edit: InputOf<typeof updateNotice>["body"]): Promise<void> {
  const row = await lockNotice(ctx);
  const now = ctx.clock.now();
  const stored = { content: noticeContentSchema.parse(row), stamps: stampsOf(row) };
  const at = Math.max(0, Math.round(now.getTime() - edit.ageMs));
  const stamp = { at, userId: ctx.actor.userId, sourceId: edit.sourceId };
  const merged = mergeNotice(stored, edit.changes, stamp, randomUUID);
  const refusal = refusalForNotice(merged.content, row.state);
  if (refusal) throw refusal;

  const { deceasedName, room, startDate, endDate, ...own } = merged.content;
  if (own.videoId && own.videoId !== row.videoId) await checkVideoReady(ctx, own.videoId);
  await saveHallFacts(ctx, stored.stamps, merged);
  await ctx.db
    .updateTable("notices")
    .set({
      ...own,
      encoffining: own.encoffining && JSON.stringify(own.encoffining),
      departure: own.departure && JSON.stringify(own.departure),
      mourners: JSON.stringify(own.mourners),
      accounts: JSON.stringify(own.accounts),
      stamps: JSON.stringify(Object.entries(merged.stamps)),
      updatedAt: now,
    })
    .where("id", "=", row.id)
    .execute();
  const rewritten = Object.keys(merged.stamps).filter((key) => merged.stamps[key] !== stored.stamps[key]);
  await forgetLostEdits(ctx, rewritten);
  await keepLostEdits(ctx, merged.lost);
  await recordAccountChanges(ctx, row, merged.content);
}
