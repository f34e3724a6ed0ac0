import { advanceOrder, getDeliverySummary, getOrder, listOrders, startOrder, wholeList } from "@memorial/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "@/test";
import { DeliveryTrackerScreen } from ".";

const createdAt = new Date("2027-01-06T02:00:00Z");
const ordered = {
  id: "o1",
  hallId: "h1",
  recipientName: "김영희",
  phone: "01000000001",
  itemName: "녹차 세트",
  price: 22_000,
  settlement: "open",
  textStatus: "sent",
  createdAt: createdAt.toISOString(),
  ...advanceOrder(startOrder(createdAt), "address", createdAt),
};

function renderTracker(order) {
  const summary = { orders: { [order.status]: 1 }, cardsWithoutGift: 0, failedTexts: 0, remindable: 0 };
  const answers = [
    [getDeliverySummary, summary],
    [listOrders, wholeList([order])],
    [getOrder, order],
  ];
  return renderScreen(<DeliveryTrackerScreen />, { answers, language: "en" });
}

test("an order opens with its history, and can be cancelled before it ships", async () => {
  await renderTracker(ordered);
  expect(await screen.findByText("Ordered 1")).toBeOnTheScreen();
  fireEvent.press(await screen.findByText("김영희"));
  expect(await screen.findByText("Address pending")).toBeOnTheScreen();
  expect(screen.getByText("Cancel order")).toBeOnTheScreen();
});

test("a shipped order shows its tracking number, and no cancel", async () => {
  await renderTracker({ ...ordered, ...advanceOrder(ordered, "shipped", createdAt), trackingNumber: "6000123" });
  fireEvent.press(await screen.findByText("김영희"));
  expect(await screen.findByText("6000123")).toBeOnTheScreen();
  expect(screen.queryByText("Cancel order")).toBeNull();
});
