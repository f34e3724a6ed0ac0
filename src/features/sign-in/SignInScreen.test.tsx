import { codeExpired, requestCode, signInLocked, verifyCode } from "@memorial/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { currentSession } from "@/state";
import { aUser, renderScreen } from "@/test";
import { SignInScreen } from "./SignInScreen";

async function atTheCode(verdict) {
  const sent = { expiresInSeconds: 600, lockedForSeconds: 0 };
  const app = await renderScreen(<SignInScreen />, {
    as: null,
    language: "en",
    answers: [
      [requestCode, sent],
      [verifyCode, verdict],
    ],
  });
  fireEvent.changeText(screen.getByLabelText("Phone number or e-mail"), "+82 10-0000-0001");
  fireEvent.press(screen.getByRole("button", { name: "Get a code" }));
  const field = await screen.findByLabelText("Code");
  return { ...app, type: (text) => act(async () => fireEvent.changeText(field, text)) };
}

test("a pasted code signs in by itself", async () => {
  const app = await atTheCode({ token: "granted", role: "family", user: aUser() });
  await app.type("Your code is 123 456");
  expect(app.requestsTo(verifyCode)[0].body).toEqual({ identifier: "01000000001", code: "123456" });
  expect(currentSession().token).toBe("granted");
});

test("a lock counts down and goes", async () => {
  await (await atTheCode(signInLocked(120))).type("123456");
  expect(await screen.findByText(/Try again in 2 minutes/)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(screen.getByText(/Try again in 1 minute\./)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.queryByText(/Try again in/)).toBeNull();
});

test("a network failure keeps the code, and an expired one says so", async () => {
  const app = await atTheCode(new Error("Network Error"));
  await app.type("123456");
  expect(screen.getByLabelText("Code")).toHaveDisplayValue("123456");
  app.answer(verifyCode, codeExpired());
  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));
  expect(await screen.findByText("That code has expired. Ask for a new one.")).toBeOnTheScreen();
});
