import { formatPhone } from "@memorial/domain";
import { EMAILS, PHONES } from "./canned";
import { CODE } from "./features/sign-in";
import { startMock } from "./server";

const { url } = await startMock({ port: Number(process.env.PORT ?? 4300) });

console.log(`The app, on the mock server: ${url}/app/
  Admin   ${formatPhone(PHONES.admin)}  ${EMAILS.admin}
  Family  ${formatPhone(PHONES.family)}  ${EMAILS.family}
  Code    ${CODE}
Nothing is kept or sent. docs/mock.md tells how to ask for a 403, a 500 or a timeout.`);
