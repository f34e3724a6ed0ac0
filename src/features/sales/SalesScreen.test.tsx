import { getSalesTotals, listHallSales, listSales, reportSales, settleAddOn, wholeList } from "@memorial/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "@/test";
import { SalesScreen } from ".";

test("a video sale is shown under its hall, and settled from the order list", async () => {
  const sale = {
    id: "s1",
    hallId: "h1",
    deceasedName: "홍길동",
    kind: "video",
    price: 100_000,
    settlement: "open",
    createdAt: "2027-01-06T02:00:00Z",
  };
  const report = reportSales({}, [{ ...sale, room: "1호실", count: 1, sum: sale.price }]);
  const app = await renderScreen(<SalesScreen />, {
    as: "admin",
    answers: [
      [getSalesTotals, report],
      [listHallSales, wholeList(report.halls)],
      [listSales, wholeList([sale])],
      [settleAddOn, sale],
    ],
  });
  expect(await screen.findByText("故 홍길동 · 1호실")).toBeOnTheScreen();

  fireEvent.press(screen.getByText("주문 목록"));
  fireEvent.press(await screen.findByText("미정산"));
  fireEvent.press(await screen.findByText("정산 완료"));
  fireEvent.press(screen.getByText("저장"));
  await waitFor(() => expect(app.requestsTo(settleAddOn)).toMatchObject([{ body: { settlement: "settled" } }]));
});
