import type ko from "../ko/sign-in";
import type { Translation } from "../translation";

export default {
  title: "Sign in",
  welcome: "Enter the number that your invitation came to.",
  phoneOrEmail: "Phone number or e-mail",
  phone: "Phone number",
  useEmail: "Switch to the e-mail keyboard",
  usePhone: "Switch to the number pad",
  getCode: "Get a code",
  sentBy: {
    sms: "If this number is registered, a code is on its way by text.",
    email: "If this address is registered, a code is on its way.",
  },
  change: {
    sms: "Change the number",
    email: "Change the address",
  },
  code: "Code",
  validFor: "Time left: {{time}}",
  codeExpired: "That code has expired. Ask for a new one.",
  resend: "Send a new code",
  sentAgain: "A new code is on its way.",
  locked: "Locked after too many wrong codes",
  lockedFor: "Try again in {{wait}}.",
  lockHelp: "The funeral home's staff can lift the lock now.",
  trialTitle: "No text is sent on a trial",
  trialCode: "The code appears in the terminal where the server runs, and in outbox.jsonl in its data folder.",
  sessionEnded: "Your session has ended. Please sign in again.",
  notSetUp: "There is no admin yet",
  openSetupLink: "First open the set-up link shown in the terminal where the server runs.",
  help: "For help, call {{phone}}",
} satisfies Translation<typeof ko>;
