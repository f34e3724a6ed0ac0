import type ko from "../ko/deliveries";
import type { Translation } from "../translation";

export default {
  title: "Delivery Tracker",
  search: "Search by name or number",
  erased: "Number erased",
  filter: { label: "Status", all: "All gifts", withoutGift: "Card only" },
  empty: {
    title: "No gifts sent yet",
    message: "Once you send a gift, you can follow it here until it arrives.",
    action: "Send thanks",
  },
  noMatch: { title: "Nobody matches", message: "Choose another status, or change the search." },
  text: {
    queued: "Sending text",
    sent: "Text sent",
    failed: "Text failed",
    someFailed: "The thank-you text didn't reach {{count}} people.",
    someFailed_one: "The thank-you text didn't reach 1 person.",
    show: "Show",
    resend: "Send again",
  },
  order: {
    awaiting: "Waiting for their address. With none by {{day}}, the order is cancelled.",
    withdrawn: "Cancelled by the family or the staff.",
    declined: "They declined the gift, with thanks.",
    lapsed: "No address was given in time.",
    failed: "The vendor couldn't deliver it. You can send a new gift.",
    notBilled: "{{price}} · not charged",
    tracking: "tracking number",
    copy: "Copy the tracking number",
  },
  remind: {
    one: "Send a reminder",
    all: "Remind {{count}} people",
    all_one: "Remind 1 person",
    title: "Send {{count}} reminders?",
    title_one: "Send a reminder?",
    message: "Those who have given no address get their card's link again.",
    confirm: "Send",
    sent: "{{count}} reminders sent.",
    sent_one: "Reminder sent.",
    last: "Reminded on {{time}}.",
  },
  cancel: {
    open: "Cancel order",
    title: "Cancel this order?",
    message: "It won't be charged, and their card stays. This can't be undone.",
    confirm: "Cancel the order",
  },
} satisfies Translation<typeof ko>;
