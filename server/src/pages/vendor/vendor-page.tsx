import {
  formatInstant,
  formatPhone,
  LIMITS,
  ORDER_STATUS_NAMES,
  type List,
  type VendorOrder,
  type VendorReport,
} from "@memorial/domain";
import type { ReactNode } from "react";
import { Field } from "../field";
import type { PageParts } from "../frame";

const TITLE = "답례품 주문";
const VIEWS = { ordered: "보낼 주문", shipped: "배송 중" };
const CARRIERS = ["CJ대한통운", "우체국택배", "한진택배", "롯데택배", "로젠택배"];

const STYLE = `
html{font-size:100%}
main.wide{max-width:64rem}
nav,.actions{display:flex;flex-wrap:wrap;gap:.5rem;align-items:end}
nav [aria-current=true]{background:#fff;border:2px solid var(--text)}
.order{display:grid;grid-template-columns:repeat(auto-fit,minmax(15rem,1fr));gap:.2rem 1.2rem;align-items:center;
  padding:.7rem 0;border-top:1px solid var(--line)}
.order p,.order label,.actions label{margin:0}
.actions{position:sticky;bottom:0;padding:.8rem 0;background:#fffefc;border-top:1px solid var(--outline)}
.actions button{min-height:52px}
.actions .primary{width:auto;margin:0}
.next{margin-top:1rem}
`;

const SCRIPT = `
const all = document.getElementById("all");
all.parentElement.hidden = false;
all.onchange = () => document.querySelectorAll(".order [type=checkbox]").forEach((box) => (box.checked = all.checked));
document.querySelectorAll("[data-ask]").forEach((button) => (button.onclick = () => confirm(button.dataset.ask)));
`;

export const trackingFieldOf = (orderId: string) => `tracking-${orderId}`;

export interface Outcome {
  status: VendorReport;
  taken: number;
  refused: { id: string; reason: string }[];
}

export function keyPage({ homeName, refusal }: { homeName?: string; refusal?: string }): PageParts {
  return {
    title: TITLE,
    body: (
      <main>
        <h1>{TITLE}</h1>
        <p>{homeName ?? "장례식장"}에서 받으신 업체 키를 입력해 주세요.</p>
        <form method="post" action="/vendor">
          <Field name="key" label="업체 키" type="password" autoComplete="current-password" required error={refusal} />
          <button className="primary">주문 보기</button>
        </form>
      </main>
    ),
  };
}

interface OrdersPageProps {
  vendorKey: string;
  view: keyof typeof VIEWS;
  cursor?: string;
  orders: List<VendorOrder>;
  outcome?: Outcome;
  /** The fields of the form that was just sent. */
  typed: Record<string, string | undefined>;
}

function KeyedForm({ fields, children }: { fields: Record<string, string | undefined>; children: ReactNode }) {
  return (
    <form method="post" action="/vendor">
      {Object.entries(fields).map(([name, value]) => value && <input key={name} type="hidden" {...{ name, value }} />)}
      {children}
    </form>
  );
}

const shortId = (id: string) => id.slice(0, 8);

function OutcomeBanner({ outcome: { status, taken, refused } }: { outcome: Outcome }) {
  if (taken + refused.length === 0) return <p className="banner error">먼저 주문을 선택해 주세요.</p>;
  return (
    <div className="banner next" role="status">
      {taken}건을 ‘{ORDER_STATUS_NAMES[status].ko}’ 상태로 표시했습니다.
      {refused.map(({ id, reason }) => (
        <p key={id} className="error">
          주문 {shortId(id)}: {reason}
        </p>
      ))}
    </div>
  );
}

function Order({ order, typed }: { order: VendorOrder; typed: OrdersPageProps["typed"] }) {
  const { id, name, phone, postalCode, address, addressDetail, addressCorrectedAt } = order;
  return (
    <div className="order">
      <label className="choice">
        <input type="checkbox" name={id} />
        <span>
          <b>{name}</b> {formatPhone(phone)}
          <br />
          {order.itemName} <span className="note">주문 {shortId(id)}</span>
        </span>
      </label>
      <div>
        <p>{`(${postalCode}) ${address} ${addressDetail}`}</p>
        <p className="note">보내는 분: {order.sender}</p>
        {addressCorrectedAt && <p className="error">{formatInstant(addressCorrectedAt)}에 주소가 바뀌었습니다</p>}
      </div>
      {order.status === "ordered" ? (
        <input
          name={trackingFieldOf(id)}
          aria-label={`${name} 님의 운송장 번호`}
          placeholder="운송장 번호"
          autoComplete="off"
          maxLength={LIMITS.trackingCharacters}
          defaultValue={typed[trackingFieldOf(id)]}
        />
      ) : (
        <p>{[order.carrier, order.trackingNumber].join(" ")}</p>
      )}
    </div>
  );
}

function Actions({ view, typed }: Pick<OrdersPageProps, "view" | "typed">) {
  const shipping = view === "ordered";
  return (
    <div className="actions">
      {shipping && (
        <>
          <Field name="carrier" label="택배사" list="carriers" defaultValue={typed.carrier} />
          <datalist id="carriers">
            {CARRIERS.map((carrier) => (
              <option key={carrier} value={carrier} />
            ))}
          </datalist>
          <button className="primary" name="action" value="shipped">
            발송했음
          </button>
        </>
      )}
      <button
        className={shipping ? undefined : "primary"}
        name="action"
        value="delivered"
        data-ask="선택한 주문을 배송 완료로 표시할까요? 되돌릴 수 없습니다."
      >
        배송 완료
      </button>
      <button name="action" value="failed" data-ask="선택한 주문을 배송 실패로 표시할까요? 되돌릴 수 없습니다.">
        배송 실패
      </button>
    </div>
  );
}

export function ordersPage({ vendorKey: key, view, cursor, orders, outcome, typed }: OrdersPageProps): PageParts {
  const { items, nextCursor } = orders;
  return {
    title: TITLE,
    style: STYLE,
    script: items.length > 0 ? SCRIPT : undefined,
    body: (
      <main className="wide">
        <h1>{TITLE}</h1>
        <KeyedForm fields={{ key }}>
          <nav>
            {Object.entries(VIEWS).map(([value, label]) => (
              <button key={value} name="view" value={value} aria-current={value === view}>
                {label}
              </button>
            ))}
            <button name="action" value="spreadsheet">
              보낼 주문 엑셀로 받기
            </button>
          </nav>
        </KeyedForm>
        {outcome && <OutcomeBanner outcome={outcome} />}
        <h2>
          {VIEWS[view]} {items.length}건{nextCursor && " (다음 쪽에 더 있음)"}
        </h2>
        {items.length === 0 ? (
          <p>지금은 주문이 없습니다. 위의 ‘{VIEWS[view]}’ 단추를 누르면 새로 불러옵니다.</p>
        ) : (
          <KeyedForm fields={{ key, view, cursor }}>
            {/* A barcode scanner ends each number with Enter, which a disabled first button keeps from sending the form. */}
            <button hidden disabled />
            {view === "ordered" && <p className="note">운송장 번호를 적은 주문은 선택하지 않아도 발송 처리됩니다.</p>}
            <label className="choice" hidden>
              <input type="checkbox" id="all" /> 모두 선택
            </label>
            {items.map((order) => (
              <Order key={order.id} order={order} typed={typed} />
            ))}
            <Actions view={view} typed={typed} />
          </KeyedForm>
        )}
        {nextCursor && (
          <KeyedForm fields={{ key, view, cursor: nextCursor }}>
            <button className="next">다음 쪽</button>
          </KeyedForm>
        )}
      </main>
    ),
  };
}
