import {
  DONE,
  familyFull,
  HALL_DEEDS,
  inviteMember,
  LIMITS,
  listMembers,
  lockedForSeconds,
  nameOrNumber,
  NO_WRONG_TRIES,
  refusalToRemove,
  removeMember,
  resendInvitation,
  unlockMember,
  wholeList,
  type Member,
} from "@memorial/domain";
import { routesAbout, type HallCall } from "../route";
import { byId, refuseIf, type Person } from "../store";
import { recordDeed } from "./halls";

const route = routesAbout("members");

function memberOf({ store, hall, standing }: HallCall, person: Person): Member {
  const isChief = hall.ownerUserId === person.id;
  const isFamily = isChief || person.role === "family";
  return {
    ...person,
    userId: person.id,
    isFamily,
    isChief,
    inCharge: hall.createdBy === person.id,
    hasOpened: [...store.sessions.values()].some((session) => session.person === person),
    invitation: isFamily ? "sent" : null,
    signInLocked:
      standing === "admin" && lockedForSeconds(store.challenges.get(person.phone) ?? NO_WRONG_TRIES, new Date()) > 0,
  };
}

const named = ({ hall, params }: HallCall & { params: { userId: string } }) => byId([...hall.members], params.userId);

export const memberRoutes = [
  route(listMembers, "hall.read", (call) => wholeList([...call.hall.members].map((person) => memberOf(call, person)))),
  route(inviteMember, "members.invite", (call) => {
    if (call.hall.members.size > LIMITS.familyMembers) throw familyFull();
    const relative = call.store.person(call.body.phone, call.body.name);
    call.hall.members.add(relative);
    recordDeed(call, "members", HALL_DEEDS.invited(nameOrNumber(relative)));
    return memberOf(call, relative);
  }),
  route(removeMember, "members.remove", (call) => {
    const leaver = named(call);
    refuseIf(refusalToRemove(memberOf(call, leaver), { ...memberOf(call, call.person), standing: call.standing }));
    call.hall.members.delete(leaver);
    recordDeed(call, "members", HALL_DEEDS.removed(nameOrNumber(leaver)));
    return DONE;
  }),
  route(resendInvitation, "members.invite", (call) => memberOf(call, named(call))),
  route(unlockMember, "members.manage", (call) => {
    call.store.challenges.delete(named(call).phone);
    return memberOf(call, named(call));
  }),
];
