import { formatDay, seoulDay, type List, type PublicMessage, type Refusal } from "@memorial/domain";
import { Field } from "../../pages";
import { Section } from "./sections";
import type { NoticeView } from "./view";

/** A form that was turned down, to be shown again as it was typed. */
export interface RefusedForm {
  typed: Record<string, unknown>;
  refusal: Refusal;
}

/** The page is the same for everyone, so the link's fragment picks the word of thanks. */
export const RECEIPTS = {
  left: "글을 남겼습니다. 유가족에게 소중히 전하겠습니다.",
  "left-privately": "유가족만 볼 수 있도록 글을 전했습니다.",
  "left-remotely": "조문하신 마음을 유가족에게 전했습니다.",
};

const LABELS = { name: "성함", relation: "관계나 소속", body: "전하실 말씀", phone: "휴대전화 번호" };

/** The field at fault may be below the screen's edge, so the reason is also given on top. */
function reasonOf({ details, wording }: Refusal): string {
  const [name, reason = wording] = Object.entries(details.fields ?? {})[0] ?? [];
  const label = LABELS[name as keyof typeof LABELS] as string | undefined;
  return label ? `${label}: ${reason.ko}` : reason.ko;
}

export function Messages({ path, messages }: { path: string; messages: List<PublicMessage> }) {
  return (
    <>
      <ul className="messages">
        {messages.items.map(({ id, name, relation, body, createdAt }) => (
          <li key={id}>
            <p className="written">{body}</p>
            <p className="note">
              <b>{name}</b> <span>{[relation, formatDay(seoulDay(createdAt))].filter(Boolean).join(" · ")}</span>
            </p>
          </li>
        ))}
      </ul>
      {messages.nextCursor && (
        <p className="actions">
          <a className="button" href={`${path}/messages?cursor=${messages.nextCursor}`}>
            이전 글 더 보기
          </a>
        </p>
      )}
    </>
  );
}

function GuestForm({ notice, path, refused }: NoticeView & { refused?: RefusedForm }) {
  const typed = (name: string) => (typeof refused?.typed[name] === "string" ? refused.typed[name] : undefined);
  const errorOf = (name: string) => refused?.refusal.details.fields?.[name]?.ko;
  const field = (name: keyof typeof LABELS) => ({
    name,
    label: LABELS[name],
    defaultValue: typed(name),
    error: errorOf(name),
  });
  const tick = (name: string) => ({ type: "checkbox", name, value: "true", defaultChecked: !!typed(name) });
  const isRemote = typed("kind") === "remote";
  return (
    <form id="write" method="post" action={`${path}/condolences#write`}>
      {refused && (
        <p className="banner error" role="alert">
          {`아직 전해지지 않았습니다. ${reasonOf(refused.refusal)}`}
        </p>
      )}
      <fieldset disabled={!notice.publicUrl}>
        <legend>마음을 어떻게 전하시겠습니까?</legend>
        <label className="choice">
          <input type="radio" name="kind" value="message" defaultChecked={!isRemote} /> 위로의 글을 남깁니다
        </label>
        <label className="choice">
          <input type="radio" name="kind" value="remote" defaultChecked={isRemote} /> 찾아뵙지 못해 멀리서 조문합니다
        </label>
        <p className="note if-remote">멀리서 하신 조문은 유가족에게만 전해지며, 글은 쓰지 않으셔도 됩니다.</p>
        <Field {...field("name")} autoComplete="name" required />
        <Field {...field("relation")} hint="(선택)" />
        <Field {...field("body")} hint="(1,000자까지)" rows={4} />
        <div className="if-message">
          <label className="choice">
            <input {...tick("familyOnly")} /> 유가족에게만 보이기
          </label>
          <p className="note">체크하지 않으면 이 부고와 빈소 화면에도 실립니다. 글은 유가족이 계속 간직합니다.</p>
        </div>
        <details open={!!typed("phone")}>
          <summary>연락처 남기기 (선택)</summary>
          <Field {...field("phone")} type="tel" autoComplete="tel" />
          <p className="note" id="consent-terms">
            {notice.funeralHome?.name ?? "장례식장"}에서 유가족의 감사 인사와 답례품을 보내 드리기 위해 성함과 휴대전화
            번호를 받습니다. 번호는 공개되지 않고, 삭제를 요청하실 때까지 조문 기록과 함께 보관합니다. 동의하지 않으셔도
            번호 없이 마음을 전하실 수 있습니다.
          </p>
          <label className="choice">
            <input {...tick("consent")} aria-describedby="consent-terms" /> 개인정보 수집과 이용에 동의합니다
          </label>
          {errorOf("consent") && <p className="error">{errorOf("consent")}</p>}
        </details>
        <button className="primary">마음 전하기</button>
      </fieldset>
    </form>
  );
}

export function GuestBook({ refused, ...view }: NoticeView & { refused?: RefusedForm }) {
  const { isArchived, messageCount } = view;
  if (isArchived && messageCount === 0 && !refused) return null;
  return (
    <Section id="guest-book" title="조문록">
      {(!isArchived || refused) && <GuestForm {...view} refused={refused} />}
      {Object.entries(RECEIPTS).map(([id, words]) => (
        <p key={id} id={id} className="banner receipt" tabIndex={-1}>
          {words}
        </p>
      ))}
      {messageCount > 0 && <h3>{`남겨 주신 글 ${messageCount.toLocaleString("en-US")}`}</h3>}
      <Messages {...view} />
    </Section>
  );
}
