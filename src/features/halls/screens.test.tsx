import { createHall, listHallHistory, listHalls, listMembers, updateHall, wholeList } from "@memorial/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { aHall, aUser, renderScreen } from "@/test";
import {
  ChooseHallScreen,
  HallDetailsScreen,
  HallHistoryScreen,
  HallHomeScreen,
  HallListScreen,
  MembersScreen,
  NewHallScreen,
} from ".";

const show = (element, situation = {}) => renderScreen(element, { language: "en", ...situation });
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("the empty list leads to a new hall", async () => {
  const app = await show(<HallListScreen />, { as: "admin", answers: [[listHalls, wholeList([])]] });
  expect(await screen.findByText("No memorial halls yet")).toBeOnTheScreen();
  await press("New hall");
  expect(app.pathname()).toBe("/halls/new");
});

test("the chooser opens a hall", async () => {
  const app = await show(<ChooseHallScreen />, { answers: [[listHalls, wholeList([aHall()])]] });
  await press(/홍길동/);
  expect(app.pathname()).toBe(`/hall/${app.hall.id}`);
});

test("a new hall's number is shown back before anything is sent", async () => {
  const app = await show(<NewHallScreen />, { as: "admin" });
  fireEvent.changeText(screen.getByLabelText("Deceased's name"), "김순자");
  fireEvent.changeText(screen.getByLabelText("Room"), "1호실");
  fireEvent.changeText(screen.getByLabelText("Chief mourner's phone number"), "1000000002");
  await press("Save");
  expect(await screen.findByText("010-0000-0002")).toBeOnTheScreen();
  expect(app.requestsTo(createHall)).toEqual([]);
});

test.each([
  ["admin", 1],
  ["family", 0],
])("Hall Home shows counts, and to %s %i monitor tile", async (as, monitors) => {
  await show(<HallHomeScreen />, { as, hall: { counts: { ...aHall().counts, messages: 1200, visits: 34 } } });
  expect(await screen.findByText("1,234")).toBeOnTheScreen();
  expect(screen.queryAllByText("Monitor")).toHaveLength(monitors);
});

test("the details send only what was typed", async () => {
  const app = await show(<HallDetailsScreen />, { as: "admin", answers: [[updateHall, aHall({ room: "2호실" })]] });
  fireEvent.changeText(screen.getByLabelText("Room"), "2호실");
  await press("Save");
  await waitFor(() => expect(app.requestsTo(updateHall)[0]?.body).toEqual({ room: "2호실" }));
});

test("a relative sees the family, and can't change it", async () => {
  const member = { role: "family", isFamily: true, hasOpened: true, phone: "01000000002" };
  const family = [
    { ...member, userId: "chief", name: "홍상주", isChief: true },
    { ...member, userId: aUser().id, name: "홍서연" },
  ];
  await show(<MembersScreen />, { hall: { standing: "relative" }, answers: [[listMembers, wholeList(family)]] });
  expect(await screen.findByText("홍서연 (you)")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /홍상주|Invite/ })).toBeNull();
});

test("the history is in Seoul time", async () => {
  const entry = { seq: 1, at: "2027-01-05T16:30:00.000Z", subject: "status", summary: "Opened the hall", by: "김직원" };
  await show(<HallHistoryScreen />, { answers: [[listHallHistory, wholeList([entry])]] });
  expect(await screen.findByText("Wed, Jan 6, 2027")).toBeOnTheScreen();
  expect(screen.getByText("김직원 · 1:30 AM")).toBeOnTheScreen();
});
