import { LIMITS, type Refusal } from "@memorial/domain";
import { Field } from "../field";

export interface RefusedForm {
  refusal: Refusal;
  typed: Record<string, unknown>;
}

const TERMS = [
  ["목적", "답례품 배송"],
  ["항목", "성함, 주소, 이 감사장을 받으신 휴대전화 번호"],
  ["받는 곳", "답례품 업체와 택배사"],
  ["보관", `주소는 배송이 끝나거나 취소되고 ${LIMITS.addressKeptDays}일 뒤에 지웁니다. 번호는 요청하시면 지웁니다.`],
];

export function AddressForm({ path, refused }: { path: string; refused?: RefusedForm }) {
  const errorOf = (name: string) => refused?.refusal.details.fields?.[name]?.ko;
  const bound = (name: string) => ({ name, error: errorOf(name), defaultValue: String(refused?.typed[name] ?? "") });
  return (
    <form method="post" action={`${path}#gift`}>
      <Field {...bound("name")} label="받으실 분 성함" autoComplete="shipping name" required />
      <Field
        {...bound("postalCode")}
        label="우편번호"
        hint="숫자 5자리"
        autoComplete="shipping postal-code"
        inputMode="numeric"
        required
      />
      <Field
        {...bound("address")}
        label="주소"
        hint="시·도부터 건물 번호까지"
        autoComplete="shipping address-line1"
        required
      />
      <Field
        {...bound("addressDetail")}
        label="상세 주소"
        hint="동·호수 (선택)"
        autoComplete="shipping address-line2"
      />
      <div className="banner terms">
        <b>개인정보 수집·이용 및 제공 안내</b>
        <dl>{TERMS.flatMap(([term, meaning]) => [<dt key={term}>{term}</dt>, <dd key={meaning}>{meaning}</dd>])}</dl>
        <p>동의하지 않으셔도 되지만, 그 경우 답례품을 보내 드릴 수 없습니다. 주소는 유가족에게 보이지 않습니다.</p>
      </div>
      <label className="choice">
        <input type="checkbox" name="consent" value="true" required defaultChecked={refused?.typed.consent === true} />
        개인정보 수집·이용과 제공에 동의합니다
      </label>
      {errorOf("consent") && <p className="error">{errorOf("consent")}</p>}
      <button className="primary">이 주소로 받기</button>
    </form>
  );
}
