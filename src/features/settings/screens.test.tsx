import { getInstallation, listStaff, updateHall, wholeList } from "@memorial/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Alert } from "react-native";
import { queueEdit } from "@/services";
import { currentSession } from "@/state";
import { anInstallation, aUser, renderScreen } from "@/test";
import { FuneralHomePrompt, SettingsScreen, SetupScreen, StaffScreen } from ".";

const show = (element, situation = {}) => renderScreen(element, { language: "en", ...situation });

test("signing out warns of edits that have not been sent", async () => {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => undefined);
  const { hall } = await show(<SettingsScreen />, { offline: true });
  const edit = { params: { id: hall.id }, body: { room: "2호실" } };
  await act(() => queueEdit(updateHall, edit, { scope: [hall.id, "hall"], label: "Room" }));
  expect(screen.queryByText("Gift catalogue")).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  const [, message, buttons] = alert.mock.calls[0];
  expect(message).toContain("1 change has not been sent");
  expect(currentSession()).not.toBeNull();
  await act(async () => buttons.at(-1).onPress());
  expect(currentSession()).toBeNull();
});

test("an admin is asked for the funeral home's details while there are none", async () => {
  await show(<FuneralHomePrompt />, {
    as: "admin",
    answers: [[getInstallation, anInstallation({ funeralHome: null })]],
  });
  fireEvent.press(await screen.findByRole("button", { name: "Add details" }));
  expect(await screen.findByLabelText("Office phone")).toBeOnTheScreen();
});

test("a set-up link that was used says so", async () => {
  await show(<SetupScreen />, { as: null, answers: [[getInstallation, anInstallation({ awaitingSetup: false })]] });
  expect(await screen.findByText("Set-up is complete")).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])("managing staff (%s) gives %i way to add a colleague", async (managesStaff, ways) => {
  const me = { userId: aUser().id, name: "오실장", phone: "01000000001", active: true, managesStaff, hallCount: 2 };
  await show(<StaffScreen />, { as: "admin", answers: [[listStaff, wholeList([me])]] });
  expect(await screen.findByText("In charge of 2 halls")).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: "Add a colleague" })).toHaveLength(ways);
});
