import type { AccountFields } from "./account";
import { bankNameOf } from "./banks";
import type { AccountDifference } from "./merge";

const briefly = ({ bank, number, holder }: AccountFields) => `${bankNameOf(bank)} ${number} (${holder})`;

function lineOf({ before, after }: AccountDifference): string {
  if (before && after) return `변경: ${briefly(before)} -> ${briefly(after)}`;
  return [before && `삭제: ${briefly(before)}`, after && `추가: ${briefly(after)}`].filter(Boolean).join("");
}

interface AccountAlert {
  homeName?: string;
  deceasedName: string;
  editor: string;
  differences: AccountDifference[];
}

/** The text that tells the chief mourner of someone else's change. It has no link, so it can't pass for a fraud. */
export function accountAlertText({ homeName, deceasedName, editor, differences }: AccountAlert): string {
  return [
    `${homeName ? `[${homeName}] ` : ""}故 ${deceasedName} 님 부고의 계좌를 ${editor} 님이 바꾸었습니다.`,
    ...differences.map(lineOf),
    "모르는 변경이라면 바로 앱에서 부고를 확인해 주세요.",
  ].join("\n");
}
