import type ko from "../ko/monitor";
import type { Translation } from "../translation";

export default {
  title: "Monitor Control",
  howTo: "Open this address in the browser of the room's TV, and enter the pairing code.",
  code: "Pairing code",
  validUntil: "It works once, until {{time}}.",
  getCode: "Get a pairing code",
  newCode: "Get a new code",
  price: {
    title: "The monitor costs {{price}}",
    message: "It goes on this hall's funeral bill once, when the first display is paired.",
    confirm: "Confirm and get a code",
  },
  display: "Display {{number}}",
  online: "Connected",
  offline: "Display offline",
  lastSeen: "Last seen {{time}}",
  unpair: {
    label: "Unpair",
    title: "Unpair this display?",
    message: "It goes blank at once, and needs a new code to work again.",
  },
  blank: "The funeral is over, so the display shows nothing.",
  queue: "On the display now",
  film: "Memorial video",
  filmLoops: "It loops, in turn with the on-site footage.",
  noFilm: "Once it is made, it plays here too.",
  messages: "Messages",
  noMessages: "Messages appear on the display as they arrive.",
  hide: "Hide",
  hideFrom: "Hide the message from {{name}}",
} satisfies Translation<typeof ko>;
