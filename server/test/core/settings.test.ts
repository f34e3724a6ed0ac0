import { expect, test } from "vitest";
import { checkReachability, readSettings } from "../../src/lib/settings";

const start = (env, options?) => () => checkReachability(readSettings(env, options));
const SMS_URL = "http://127.0.0.1:13013/cgi-bin/sendsms";

test("the defaults are a private trial on port 4300", () => {
  expect(readSettings({})).toMatchObject({ publicUrl: "http://127.0.0.1:4300", isPublic: false, emailSignIn: true });
});

test("a bad setting is named", () => {
  expect(start({ PORT: "many" })).toThrow(/^PORT/);
  expect(start({ PUBLIC_URL: "memorial.example" })).toThrow(/^PUBLIC_URL/);
  expect(start({ HOST: "my server" })).toThrow(/^HOST/);
  for (const TRUST_PROXY of ["true", "1"]) expect(start({ TRUST_PROXY })).toThrow(/^TRUST_PROXY/);
  expect(start({ HOST: "::1", TRUST_PROXY: "loopback, 10.0.0.0/8,fd00::1" })).not.toThrow();
});

test("a public server needs a text gateway, and texts need a public address, unless it is a trial", () => {
  expect(start({ HOST: "0.0.0.0" })).toThrow(/SMS_URL/);
  expect(start({ PUBLIC_URL: "https://memorial.example" })).toThrow(/SMS_URL/);
  expect(start({ SMS_URL })).toThrow(/PUBLIC_URL/);
  expect(start({ HOST: "0.0.0.0" }, { trial: true })).not.toThrow();
  expect(readSettings({ SMS_URL, PUBLIC_URL: "https://memorial.example" }).emailSignIn).toBe(false);
});
