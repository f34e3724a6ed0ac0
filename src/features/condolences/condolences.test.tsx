import {
  addVisit,
  addVisits,
  changeCondolence,
  getCondolenceSummary,
  listCondolences,
  listGuestsToThank,
  markCondolencesSeen,
  serverFault,
  wholeList,
} from "@memorial/domain";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openThanksWith } from "@/features/thanks";
import { HALL_ID, renderScreen, setOnline } from "@/test";
import { CondolencesScreen, KeepsakeScreen, PasteVisitsScreen } from ".";

jest.mock("@/features/thanks", () => ({ openThanksWith: jest.fn() }));

const aRecord = (seq, fields) => ({
  id: `record-${seq}`,
  seq,
  hallId: HALL_ID,
  kind: "message",
  phone: null,
  phoneFromGuest: false,
  relation: null,
  body: null,
  byGuest: true,
  hidden: false,
  familyOnly: false,
  thanked: false,
  createdAt: "2027-01-05T03:00:00.000Z",
  ...fields,
});

const MESSAGES = [
  aRecord(3, { name: "Kim", body: "Rest in peace." }),
  aRecord(1, { name: "Lee", body: "With sympathy.", thanked: true }),
];
const VISITS = [aRecord(2, { kind: "inperson", byGuest: false, name: "Park", phone: "01012345678" })];
const summary = (unseen) => ({
  message: { count: 2, unseen, seenSeq: unseen ? 1 : 3 },
  visit: { count: 1, unseen: 0, seenSeq: 2 },
});

const open = (element, { answers = [], ...situation } = {}) =>
  renderScreen(element, {
    language: "en",
    ...situation,
    answers: [
      [listCondolences, ({ query }) => wholeList(query.kind === "visit" ? VISITS : MESSAGES)],
      [getCondolenceSummary, summary(1)],
      [markCondolencesSeen, summary(0)],
      ...answers,
    ],
  });

const press = async (name, role = "button") => fireEvent.press(await screen.findByRole(role, { name }));

test("marks what is new and who is thanked, and tells the server what was seen", async () => {
  const app = await open(<CondolencesScreen />);
  expect(await screen.findByText("Rest in peace.")).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.requestsTo(markCondolencesSeen)).toMatchObject([{ body: { tab: "message", seq: 3 } }]),
  );
  for (const text of ["1 new message", "New", "Thanked", "Messages 2"])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add visit" })).toBeNull();
});

test("what was read is not new at the next look, however slow the server's answer", async () => {
  const app = await open(<CondolencesScreen />, { answers: [[markCondolencesSeen, () => new Promise(() => {})]] });
  await waitFor(() => expect(app.requestsTo(markCondolencesSeen)).toHaveLength(1));
  await act(async () => app.router.push("/elsewhere"));
  await act(async () => app.router.back());
  expect(await screen.findByText("Rest in peace.")).toBeOnTheScreen();
  expect(screen.queryByText("1 new message")).toBeNull();
});

test("select all reaches the pages that are not loaded", async () => {
  const everyone = [...MESSAGES, { id: "far-down" }];
  const firstPage = ({ query }) => (query.cursor ? new Promise(() => {}) : { items: MESSAGES, nextCursor: "1" });
  await open(<CondolencesScreen />, {
    answers: [
      [listCondolences, firstPage],
      [listGuestsToThank, wholeList(everyone)],
    ],
  });
  await press("Select all");
  await press("Send thanks");
  expect(openThanksWith).toHaveBeenCalledWith(
    HALL_ID,
    everyone.map(({ id }) => ({ id })),
  );
});

test("hiding shows at once with no connection, and is sent on its return", async () => {
  const app = await open(<CondolencesScreen />, { answers: [[changeCondolence, { ...MESSAGES[0], hidden: true }]] });
  await press("Open the record of Kim");
  await setOnline(false);
  await press(/Hide message/);
  expect(await screen.findByText("Hidden")).toBeOnTheScreen();
  expect(app.requestsTo(changeCondolence)).toEqual([]);
  await setOnline(true);
  await waitFor(() => expect(app.requestsTo(changeCondolence)).toMatchObject([{ body: { hidden: true } }]));
});

test("the visit form points out a duplicate, and stays open after saving", async () => {
  const added = aRecord(4, { kind: "inperson", name: "Choi" });
  const app = await open(<CondolencesScreen />, { as: "admin", answers: [[addVisit, added]] });
  await press("Add visit");
  fireEvent.changeText(screen.getByLabelText("Name"), "Choi");
  fireEvent.changeText(screen.getByLabelText("Phone"), "010 1234 5678");
  expect(await screen.findByText("May be recorded already: Park · 010-1234-5678")).toBeOnTheScreen();
  await press("Save anyway");
  expect(await screen.findByText("Choi is recorded.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  await waitFor(() =>
    expect(app.requestsTo(addVisit)).toMatchObject([{ body: { name: "Choi", phone: "01012345678" } }]),
  );
});

test("an archived hall can be read and kept, and nothing else", async () => {
  const app = await open(<CondolencesScreen />, { as: "admin", hall: { status: "archived" } });
  await press("Open the record of Kim");
  expect(screen.queryByRole("checkbox", { name: /Kim/ })).toBeNull();
  for (const text of ["Hide message", "Add a number", "Select all"]) expect(screen.queryByText(text)).toBeNull();
  expect(screen.getByText("Keepsake")).toBeOnTheScreen();
  expect(app.requestsTo(markCondolencesSeen)).toEqual([]);
});

test("a pasted list leaves out the duplicate, and is kept when saving fails", async () => {
  const app = await open(<PasteVisitsScreen />, { as: "admin", answers: [[addVisits, serverFault()]] });
  const list = "Name\tPhone\nPark\t1012345678\nChoi\t1099998888";
  fireEvent.changeText(screen.getByLabelText("List of visitors"), list);
  await press("Record 1 visit");
  expect(await screen.findByText(/Something went wrong on the server/)).toBeOnTheScreen();
  expect(app.requestsTo(addVisits)).toMatchObject([{ body: { visits: [{ name: "Choi", phone: "01099998888" }] } }]);
  expect(screen.getByLabelText("List of visitors")).toHaveDisplayValue(/Choi/);
});

test("the keepsake needs a connection", async () => {
  await open(<KeepsakeScreen />, { offline: true });
  await press("Save the book (PDF)");
  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});
