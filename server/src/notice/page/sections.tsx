import {
  announcementOf,
  bankNameOf,
  declineSentenceOf,
  digitGroupsOf,
  formatPhone,
  groupMourners,
  noticeFacts,
  type Notice,
  type NoticeFact,
} from "@memorial/domain";
import type { ReactNode } from "react";
import type { NoticeView } from "./view";

export function Section({ id, title, children }: { id: string; title: string; children: ReactNode }) {
  return (
    <section id={id} aria-labelledby={`${id}-title`}>
      <h2 id={`${id}-title`}>{title}</h2>
      {children}
    </section>
  );
}

/** Hidden until the script shows it. The text beside it can always be selected. */
function CopyButton({ text, label, name = label }: { text: string; label: string; name?: string }) {
  return (
    <button type="button" data-copy={text} aria-label={name} hidden>
      {label}
    </button>
  );
}

const telOf = (phone: string) => `tel:${phone.replace(/[^\d+]/g, "")}`;
const dotted = (day: string) => `${day.split("-").map(Number).join(". ")}.`;

export function Heading({ notice, portrait, isOver }: NoticeView) {
  const { deceasedName, title, age, birthDate, deathDate } = notice;
  const life = [
    age !== null && `향년 ${age}세`,
    birthDate && `${dotted(birthDate)} ~ ${deathDate ? dotted(deathDate) : ""}`,
  ];
  const declined = declineSentenceOf(notice);
  return (
    <header>
      <p className="mark serif" role="img" aria-label="부고">
        訃告
      </p>
      {portrait && (
        <img className="portrait" src={portrait} width={180} height={240} alt={`故 ${deceasedName} 님의 영정`} />
      )}
      <h1 className="serif">
        {`故 ${deceasedName}`} {title && <small>{title}</small>}
      </h1>
      {life.some(Boolean) && <p className="life">{life.filter(Boolean).join(" · ")}</p>}
      <p className="announcement">{announcementOf(notice)}</p>
      {isOver && <p className="banner">장례를 마쳤습니다. 함께해 주신 모든 분께 깊이 감사드립니다.</p>}
      {!isOver && declined && <p className="banner">{declined}</p>}
    </header>
  );
}

function Facts({ facts }: { facts: NoticeFact[] }) {
  return (
    <dl>
      {facts.map(({ key, label, value, known }) => (
        <div key={key}>
          <dt>{label}</dt>
          <dd className={known ? key : "unknown"}>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

export function Schedule({ notice, path, video, isOver, isArchived }: NoticeView) {
  // Once it is over, nothing more will be announced.
  const facts = noticeFacts(notice).filter(({ key, known }) => key !== "address" && (known || !isOver));
  return (
    <Section id="schedule" title="장례 일정">
      <Facts facts={facts} />
      {notice.schedule && <p className="written">{notice.schedule}</p>}
      <p className="actions">
        {notice.departure && notice.publicUrl && !isOver && (
          <a className="button" href={`${path}/departure.ics`}>
            발인을 달력에 추가
          </a>
        )}
        {notice.accounts.length > 0 && (
          <a className="button" href="#accounts">
            계좌 보기
          </a>
        )}
        {video && (
          <a className="button" href="#video">
            영상 보기
          </a>
        )}
        {!isArchived && (
          <a className="button" href="#guest-book">
            위로의 글 남기기
          </a>
        )}
      </p>
    </Section>
  );
}

export function Place({ funeralHome: home, roomState, room }: Notice) {
  if (!home || roomState === "none") return null;
  return (
    <Section id="place" title="오시는 길">
      <p className="place">{roomState === "named" ? `${home.name} ${room}` : home.name}</p>
      <p>
        <span className="whole">{home.address}</span>
        <br />
        {home.phone}
      </p>
      <p className="actions">
        <CopyButton text={home.address} label="주소 복사" />
        <a className="button" id="map" href={`geo:0,0?q=${encodeURIComponent(home.address)}`}>
          지도 열기
        </a>
        <a className="button" href={telOf(home.phone)}>
          전화 걸기
        </a>
      </p>
    </Section>
  );
}

export function Mourners({ mourners }: Notice) {
  if (mourners.length === 0) return null;
  return (
    <Section id="mourners" title="상주">
      <dl>
        {groupMourners(mourners).map((group) => (
          <div key={group.relation}>
            <dt>{group.relation || "유가족"}</dt>
            <dd className="names">
              {group.mourners.map(({ id, name, phone }) => (
                <span key={id} className={phone ? "reachable" : undefined}>
                  {name} {phone && <a href={telOf(phone)}>{formatPhone(phone)}</a>}
                </span>
              ))}
            </dd>
          </div>
        ))}
      </dl>
    </Section>
  );
}

export function Accounts({ accounts }: Notice) {
  if (accounts.length === 0) return null;
  return (
    <Section id="accounts" title="마음 전하실 곳">
      <ul>
        {accounts.map(({ id, bank, number, holder }) => (
          <li key={id}>
            <p>
              <b>{bankNameOf(bank)}</b> <span>{`예금주 ${holder}`}</span>
            </p>
            <p className="number whole">
              {digitGroupsOf(number).map((group, index) => (
                <span key={index}>{group}</span>
              ))}
            </p>
            <CopyButton text={number} label="계좌번호 복사" name={`${holder} ${bankNameOf(bank)} 계좌번호 복사`} />
          </li>
        ))}
      </ul>
      <p className="note">보내시기 전에 은행 화면에 나오는 예금주를 확인해 주세요.</p>
    </Section>
  );
}
