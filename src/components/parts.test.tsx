import { createHall, listHalls, newHallSchema, serverFault } from "@memorial/domain";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Alert, Platform } from "react-native";
import { useAction, useList } from "@/services";
import { aHall, renderScreen, setOnline } from "@/test";
import { ActionError, DateField, FormDateField, FormTextField, ListScreen, Row, Sheet, useSchemaForm } from ".";

function Halls() {
  const query = useList(listHalls, {}, { scope: "halls" });
  return (
    <ListScreen
      title="목록"
      query={query}
      items={query.items}
      empty={{ title: "비어 있음" }}
      renderItem={({ item }) => <Row title={item.deceasedName} />}
    />
  );
}

function NewHall({ onClose = () => undefined }) {
  const create = useAction(createHall);
  const form = useSchemaForm(newHallSchema, {
    deceasedName: "",
    room: "1호실",
    startDate: "2027-01-05",
    endDate: "2027-01-07",
    chiefMournerPhone: "010-0000-0001",
  });
  return (
    <Sheet
      title="새 추모관"
      dirty={form.formState.isDirty}
      busy={create.busy}
      onClose={onClose}
      onSave={form.handleSubmit((body) => create.run({ body }))}
      footer={<ActionError action={create} />}
    >
      <FormTextField control={form.control} name="deceasedName" label="고인" mostCharacters={40} />
      <FormDateField control={form.control} name="startDate" label="시작" />
    </Sheet>
  );
}

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

describe("a list", () => {
  it("shows the server's reason, and the items after a retry", async () => {
    const server = await renderScreen(<Halls />, { answers: [[listHalls, serverFault()]] });
    await screen.findByText(serverFault().wording.ko, {}, { timeout: 5000 });
    server.answer(listHalls, { items: [aHall()], nextCursor: null });
    press("다시 시도");
    expect(await screen.findByText("홍길동")).toBeOnTheScreen();
  });

  it("waits offline, and loads on reconnecting", async () => {
    await renderScreen(<Halls />, { offline: true, answers: [[listHalls, { items: [], nextCursor: null }]] });
    expect(screen.getByText("인터넷에 연결되면 바로 불러옵니다.")).toBeOnTheScreen();
    await setOnline(true);
    expect(await screen.findByText("비어 있음")).toBeOnTheScreen();
  });
});

it("picks a day in Seoul's time with the phone's own picker", async () => {
  const onChange = jest.fn();
  await renderScreen(<DateField label="발인" value="2020-01-07" onChange={onChange} />);
  press("발인, 2020년 1월 7일 (화)");
  const lateEveningInLondon = new Date("2020-01-08T23:00:00Z");
  if (Platform.OS === "android") {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, lateEveningInLondon));
  } else {
    fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, lateEveningInLondon);
    press("완료");
  }
  expect(onChange).toHaveBeenCalledWith("2020-01-09");
});

describe("a form in a sheet", () => {
  it("gives the schema's reason beside the field, and sends nothing", async () => {
    const server = await renderScreen(<NewHall />, { language: "en" });
    press("Save");
    expect(await screen.findByText("This is required.")).toBeOnTheScreen();
    expect(server.requestsTo(createHall)).toEqual([]);
  });

  it("retries under the same Idempotency-Key, and takes a new one after success", async () => {
    const server = await renderScreen(<NewHall />, { answers: [[createHall, serverFault()]] });
    fireEvent.changeText(screen.getByLabelText("고인"), "홍길동");
    press("저장");
    await screen.findByText(serverFault().wording.ko);
    server.answer(createHall, aHall());
    press("다시 시도");
    await waitFor(() => expect(screen.getByRole("button", { name: "저장" })).toBeEnabled());
    press("저장");
    await waitFor(() => expect(server.requestsTo(createHall)).toHaveLength(3));
    const [first, second, third] = server.requestsTo(createHall).map(({ headers }) => headers["Idempotency-Key"]);
    expect(second).toBe(first);
    expect(third).not.toBe(first);
  });

  it("says that it is offline and keeps the input", async () => {
    await renderScreen(<NewHall />, { offline: true, language: "en" });
    fireEvent.changeText(screen.getByLabelText("고인"), "홍길동");
    press("Save");
    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
    expect(screen.getByLabelText("고인")).toHaveDisplayValue("홍길동");
  });

  it("asks before it loses typed text", async () => {
    const alert = jest.spyOn(Alert, "alert");
    const onClose = jest.fn();
    await renderScreen(<NewHall onClose={onClose} />);
    fireEvent.changeText(screen.getByLabelText("고인"), "홍");
    press("취소");
    expect(onClose).not.toHaveBeenCalled();
    alert.mock.lastCall[2][1].onPress();
    await waitFor(() => expect(onClose).toHaveBeenCalled());
  });
});
