import { getMonitor, listMedia, wholeList } from "@memorial/domain";
import { screen } from "@testing-library/react-native";
import { renderScreen } from "@/test";
import { MonitorControlScreen } from ".";

test("it shows the pairing code, the messages and a display that has fallen silent", async () => {
  const monitor = {
    displayUrl: "https://memorial.example/display",
    pairing: { pairCode: "ACE347", expiresAt: "2027-01-06T03:10:00Z" },
    priceDue: 0,
    displays: [{ id: "d1", lastSeen: "2027-01-06T02:00:00Z", online: false }],
    feed: { hall: {}, playlist: [], messages: [{ id: "m1", name: "이영희", body: "편히 쉬세요" }] },
  };
  await renderScreen(<MonitorControlScreen />, {
    as: "admin",
    language: "en",
    answers: [
      [getMonitor, monitor],
      [listMedia, wholeList([])],
    ],
  });
  expect(await screen.findByText("Display offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("Pairing code: A C E 3 4 7")).toBeOnTheScreen();
  expect(screen.getByText("편히 쉬세요")).toBeOnTheScreen();
});
