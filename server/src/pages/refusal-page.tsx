import type { Refusal } from "@memorial/domain";
import type { RequestContext } from "../lib/http";
import { pageAnswer } from "./frame";

const DEAD_LINK = "열 수 없는 주소입니다. 주소가 바뀌었거나 게시가 끝났을 수 있으니, 보내신 분께 확인해 주세요.";

/** A `whenRefused` for routes that a person opens in a browser. */
export function refusalPage(ctx: RequestContext, refusal: Refusal): string {
  return pageAnswer(ctx, {
    title: "안내",
    body: (
      <main>
        <h1>안내</h1>
        <p>{refusal.status === 404 ? DEAD_LINK : refusal.wording.ko}</p>
      </main>
    ),
  });
}
