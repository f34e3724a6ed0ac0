import { act, renderHook } from "@testing-library/react-native";
import { Platform } from "react-native";
import { holdModals, useModalTurn } from "./modal-turn";

jest.unmock("./modal-turn");
jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => pass(1000));

it("shows a modal at once when nothing is closing", () => {
  expect(renderHook(useModalTurn).result.current).toBe(true);
});

it.each([
  ["the picker", () => holdModals(700)],
  ["another modal", () => renderHook(useModalTurn).unmount()],
])("waits on iOS alone until %s has closed", (_name, close) => {
  close();
  const { result } = renderHook(useModalTurn);
  expect(result.current).toBe(Platform.OS === "android");
  pass(700);
  expect(result.current).toBe(true);
});
