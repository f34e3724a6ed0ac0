import { getInstallation, listStaff, saveFuneralHome, wholeList } from "@memorial/domain";
import { routesAbout } from "../route";

const route = routesAbout("hall");

export const settingsRoutes = [
  route(getInstallation, "anyone", ({ store }) => ({
    funeralHome: store.funeralHome,
    trial: true,
    emailSignIn: true,
  })),
  route(saveFuneralHome, "admin", ({ store, body }) => (store.funeralHome = body)),
  route(listStaff, "admin", ({ store, person }) => {
    const hallCount = store.hallsOf(person).length;
    return wholeList([
      { ...person, userId: person.id, active: true, managesStaff: true, hallCount, signInLocked: false },
    ]);
  }),
];
