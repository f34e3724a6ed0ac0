import { forbidden, getHall, getMe, invalidFields, REQUIRED, signInNeeded, signOut } from "@memorial/domain";
import { AxiosError } from "axios";
import { currentSession, startSession, useSessionStore } from "@/state";
import { aUser, cannedServer, HALL_ID } from "@/test";
import { call, http } from "./call";

const signIn = (token = "first") => startSession({ token, role: "family", user: aUser() });

it("sends the token and the language", async () => {
  const server = cannedServer([[getMe, aUser()]]);
  await signIn();
  expect(await call(getMe, {})).toEqual(aUser());
  expect(server.requestsTo(getMe)[0].headers).toMatchObject({ Authorization: "Bearer first", "Accept-Language": "ko" });
});

it("passes on a refusal's reason and fields", async () => {
  cannedServer([[getHall, invalidFields({ room: REQUIRED })]]);
  await expect(call(getHall, { params: { id: HALL_ID } })).rejects.toMatchObject({
    status: 400,
    code: "invalid_input",
    fields: { room: REQUIRED.ko },
    retryable: false,
  });
});

describe("signing out by itself", () => {
  beforeEach(() => signIn());

  it("follows our server's 401", async () => {
    cannedServer([[getMe, signInNeeded()]]);
    await expect(call(getMe, {})).rejects.toMatchObject({ status: 401 });
    expect(useSessionStore.getState()).toEqual({ session: null, expired: true });
  });

  it("does not follow a 403", async () => {
    cannedServer([[getMe, forbidden()]]);
    await expect(call(getMe, {})).rejects.toMatchObject({ message: forbidden().wording.ko });
    expect(currentSession()).not.toBeNull();
  });

  it("does not follow a late 401 for an earlier session", async () => {
    cannedServer([[getMe, () => signIn("second").then(signInNeeded)]]);
    await expect(call(getMe, {})).rejects.toMatchObject({ status: 401 });
    expect(currentSession()?.token).toBe("second");
  });

  it.each([200, 401])("does not follow a Wi-Fi portal's page with status %i", async (status) => {
    http.defaults.adapter = async (config) => ({ status, data: "<html>", statusText: "", headers: {}, config });
    await expect(call(signOut, {})).rejects.toMatchObject({ code: "unreachable", retryable: true });
    expect(currentSession()).not.toBeNull();
  });
});

it("gives up on a silent server after 15 s, and offers a retry", async () => {
  let allowedMs;
  http.defaults.adapter = async (config) => {
    allowedMs = config.timeout;
    throw new AxiosError("timeout exceeded", AxiosError.ECONNABORTED);
  };
  await expect(call(getMe, {})).rejects.toMatchObject({ code: "timedOut", retryable: true });
  expect(allowedMs).toBe(15_000);
});
