import { fireEvent, screen } from "@testing-library/react-native";
import { Contact, requestPermissionsAsync } from "expo-contacts";
import { useState } from "react";
import { renderScreen } from "@/test";
import { RecipientPicker } from "./RecipientPicker";

let latest;
function Picker({ initial = [] }) {
  const [value, setValue] = useState(initial);
  const change = (entries) => setValue((latest = entries));
  return <RecipientPicker value={value} onChange={change} limit={300} />;
}
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const contact = (fullName, ...numbers) => ({ fullName, phones: numbers.map((number) => ({ number })) });

test("one of a person's numbers is found among 5,000 contacts and chosen", async () => {
  const others = Array.from({ length: 5000 }, (_, index) => contact(`김조문${index}`, `010${70000000 + index}`));
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Contact.getAllDetails.mockResolvedValue([
    ...others,
    contact("홍길동", "+82 10-0000-0002", "010-0000-0003", "02-000-0000"),
  ]);
  await renderScreen(<Picker />);
  await press("주소록");
  fireEvent.changeText(await screen.findByLabelText("이름, 초성, 번호로 찾기"), "ㅎㄱㄷ");
  expect(await screen.findAllByText("번호 2개 중 하나")).toHaveLength(2);
  fireEvent.press(screen.getByText("010-0000-0002"));
  await press("1명 추가");
  expect(latest).toEqual([{ phone: "01000000002", name: "홍길동" }]);
});

test("typing still works when access to contacts is denied", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await renderScreen(<Picker />);
  await press("주소록");
  expect(await screen.findByRole("button", { name: "설정 열기" })).toBeOnTheScreen();
  await press("직접 입력");
  fireEvent.changeText(screen.getByLabelText("휴대전화 번호"), "010 0000 0002");
  await press("추가");
  expect(latest).toEqual([{ phone: "01000000002" }]);
});

test("a mended entry keeps what else is known of it", async () => {
  await renderScreen(<Picker initial={[{ phone: "", name: "김영희", condolenceId: "7" }]} />);
  fireEvent.changeText(screen.getByLabelText("김영희 번호 고치기"), "010-0000-0002");
  await press("고침");
  expect(latest).toEqual([{ phone: "01000000002", name: "김영희", condolenceId: "7" }]);
});

test("a pasted duplicate does not rename someone on the list", async () => {
  const listed = { phone: "01000000002", name: "김영희" };
  await renderScreen(<Picker initial={[listed]} />);
  await press("명단 붙여넣기");
  fireEvent.changeText(screen.getByLabelText("명단"), "거래처 010-0000-0002\n010-0000-0003");
  await press("추가");
  expect(latest).toEqual([{ phone: "01000000003" }, listed]);
});
