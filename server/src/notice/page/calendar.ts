import { addDays, honouredName, roomLineOf, seoulInstant, type Moment, type Notice } from "@memorial/domain";

const stampOf = (instant: Date | string) => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, "");
const escaped = (text: string) => text.replace(/[\\;,]/g, "\\$&").replace(/\n/g, "\\n");

// A line holds 75 bytes, and no character may be split between two.
const folded = (line: string) => line.match(/(?:[ -~]{1,4}|.){1,18}/gsu)?.join("\r\n ");

function whenOf({ day, time }: Moment): string[] {
  if (time) return [`DTSTART:${stampOf(seoulInstant(day, time))}`, "DURATION:PT1H"];
  const [first, next] = [day, addDays(day, 1)].map((each) => each.replaceAll("-", ""));
  return [`DTSTART;VALUE=DATE:${first}`, `DTEND;VALUE=DATE:${next}`];
}

/** An iCalendar file. With no time announced yet, the event takes the whole day. */
export function departureEvent(notice: Notice, departure: Moment): string {
  const place = notice.roomState === "none" ? [] : [roomLineOf(notice), notice.funeralHome?.address];
  const notes = [notice.restingPlace && `장지: ${notice.restingPlace}`, notice.publicUrl];
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Funeral Memorial//Notice//KO",
    "BEGIN:VEVENT",
    `UID:departure-${notice.id}`,
    `DTSTAMP:${stampOf(notice.updatedAt)}`,
    ...whenOf(departure),
    `SUMMARY:${escaped(`${honouredName(notice)} 발인`)}`,
    `LOCATION:${escaped(place.filter(Boolean).join(", "))}`,
    `DESCRIPTION:${escaped(notes.filter(Boolean).join("\n"))}`,
    "END:VEVENT",
    "END:VCALENDAR",
  ];
  return `${lines.map(folded).join("\r\n")}\r\n`;
}
