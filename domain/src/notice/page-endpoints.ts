import { z } from "zod";
import { endpoint, listQuerySchema } from "../common";
import { guestCondolenceSchema } from "../condolences";

export const getNoticePage = endpoint({ method: "GET", path: "/n/:slug", summary: "The notice's public page" });

export const getNoticePreview = endpoint({
  method: "GET",
  path: "/n/:slug/preview",
  summary: "The same page for the family, also as a draft, by a signed link that expires",
  query: z.object({ expires: z.string(), signature: z.string() }).partial(),
});

export const getGuestBookPage = endpoint({
  method: "GET",
  path: "/n/:slug/messages",
  summary: "A page of earlier messages",
  query: listQuerySchema.pick({ cursor: true }),
});

export const getNoticeCard = endpoint({
  method: "GET",
  path: "/n/:slug/card.jpg",
  summary: "The 800×400 picture that a chat shows for the link",
});

export const getNoticeFile = endpoint({
  method: "GET",
  path: "/n/:slug/files/:key",
  summary: "The page's portrait, video or poster. Takes Range",
});

export const getDepartureEvent = endpoint({
  method: "GET",
  path: "/n/:slug/departure.ics",
  summary: "The departure, as a calendar event",
});

export const postGuestCondolence = endpoint({
  method: "POST",
  path: "/n/:slug/condolences",
  summary: "Leaves a message or marks a remote condolence. A form is redirected to the page; JSON gets `{ok}`",
  body: guestCondolenceSchema,
  status: 201,
});
