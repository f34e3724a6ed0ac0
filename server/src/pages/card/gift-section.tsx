import {
  canCancel,
  formatAddressDeadline,
  formatInstant,
  ORDER_STATUS_NAMES,
  takesEvent,
  type CancelReason,
  type GiftOrder,
  type Letter,
  type OrderStatus,
} from "@memorial/domain";
import { AddressForm, type RefusedForm } from "./address-form";

export interface ShownGift extends Pick<
  GiftOrder,
  "itemName" | "status" | "history" | "cancelReason" | "carrier" | "trackingNumber"
> {
  description: string;
  imageUrl: string;
  addressCorrectedAt: string | null;
}

const NEWS: Record<Exclude<OrderStatus, "address_pending" | "cancelled"> | CancelReason, string> = {
  ordered: "주소를 잘 받았습니다. 배송 소식은 이 감사장에서 보실 수 있습니다.",
  shipped: "답례품을 발송했습니다.",
  delivered: "답례품이 도착했습니다.",
  failed: "답례품을 전해 드리지 못했습니다. 장례식장으로 문의해 주십시오.",
  declined: "마음만 받으시겠다는 뜻을 유가족께 전했습니다. 감사합니다.",
  lapsed: "주소를 남기실 수 있는 기간이 지났습니다.",
  withdrawn: "답례품 주문이 취소되었습니다.",
};

function Progress({ gift }: { gift: ShownGift }) {
  const { status, history, cancelReason, carrier, trackingNumber, addressCorrectedAt } = gift;
  if (status === "address_pending") return null;
  if (status === "cancelled") return <p className="banner">{NEWS[cancelReason ?? "withdrawn"]}</p>;
  return (
    <>
      <p className="banner">{NEWS[status]}</p>
      <ol className="steps">
        {history.slice(1).map((step) => (
          <li key={step.status}>
            <b>{ORDER_STATUS_NAMES[step.status].ko}</b>
            <span className="note">{formatInstant(step.at)}</span>
            {step.status === "ordered" && addressCorrectedAt && (
              <span className="note">{formatInstant(addressCorrectedAt)}에 고치신 주소로 보냅니다</span>
            )}
          </li>
        ))}
      </ol>
      {(carrier || trackingNumber) && (
        <p>
          {carrier} {trackingNumber && "운송장 번호"} <b className="tracking">{trackingNumber}</b>
        </p>
      )}
    </>
  );
}

interface GiftSectionProps {
  path: string;
  letter: Letter;
  gift: ShownGift;
  refused?: RefusedForm;
}

/** A saved address is never shown again: the link may have been forwarded. */
export function GiftSection({ path, letter, gift, refused }: GiftSectionProps) {
  const form = <AddressForm path={path} refused={refused} />;
  return (
    <section id="gift">
      <h2>답례품</h2>
      <div className="item">
        <img src={gift.imageUrl} alt="" />
        <p>
          <b>{gift.itemName}</b>
          <br />
          <span className="note">{gift.description}</span>
        </p>
      </div>
      {refused && (
        <p className="error" role="alert">
          {refused.refusal.details.fields ? "아래에 표시된 칸을 확인해 주세요." : refused.refusal.wording.ko}
        </p>
      )}
      <Progress gift={gift} />
      {letter.gift ? (
        <>
          <p>
            감사의 뜻으로 준비했습니다. <b>{formatAddressDeadline(letter.gift.addressBy)}까지</b> 받으실 곳을 남겨
            주십시오. 내실 비용은 없습니다.
          </p>
          {form}
        </>
      ) : (
        takesEvent(gift.status, "address") && (
          <details open={Boolean(refused)}>
            <summary>주소 고치기</summary>
            <p className="note">남기신 주소는 다시 보여 드리지 않습니다. 발송 전까지 새로 적어 바꾸실 수 있습니다.</p>
            {form}
          </details>
        )
      )}
      {canCancel(gift.status) && (
        <details>
          <summary>답례품은 사양하고 마음만 받기</summary>
          <form method="post" action={`${path}/decline#gift`}>
            <p className="note">사양하시면 주문이 취소되며, 되돌릴 수 없습니다.</p>
            <button>답례품 사양하기</button>
          </form>
        </details>
      )}
    </section>
  );
}
