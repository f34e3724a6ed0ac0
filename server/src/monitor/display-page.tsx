import type { RequestContext } from "../lib/http";
import { Field, pageAnswer } from "../pages";

// Flexbox and vh alone, which a television from 2018 lays out too.
const STYLE = `
html,body{height:100%;overflow:hidden}
body{background:#000;color:#f7f5fa}
#pairing{max-width:26em;padding-top:12vh;font-size:4vmin;text-align:center}
#pairing h1{font-size:1.9em}
#pairing label{margin-top:1.2em}
#pairing input{margin-top:.15em;padding:.1em;border-radius:.25em;background:#16141a;font-size:3em;letter-spacing:.3em;text-align:center;text-transform:uppercase}
#pairing .primary{margin-top:.4em;padding:.5em;border-radius:2em;background:#f7f5fa;color:#211e29}
#pairing-error{color:#f0b9a0}
:focus-visible{outline-color:#f7f5fa}
#again{position:fixed;right:3vh;bottom:3vh;background:none;border:0;color:#8c8a8f;font-size:2vh}
#show{display:flex;flex-direction:column;max-width:none;height:100%;padding:0}
#upper{display:flex;flex:1;min-height:0}
#person{display:flex;flex:1;flex-direction:column;align-items:center;justify-content:center;padding:3vh;text-align:center}
#portrait{width:auto;max-height:46vh;border-radius:1vh}
.playing #person{flex:none;width:25%}
.playing #portrait{max-height:36vh}
#name{margin:2.4vh 0 0;font-size:8vh;font-weight:500}
.playing #name{font-size:5.4vh}
#room{margin:.6vh 0 0;color:#c9c5cf;font-size:3.2vh}
#stage{position:relative;flex:1}
#stage video,#stage img{position:absolute;width:100%;height:100%;object-fit:contain}
#sound{position:absolute;right:2vh;top:2vh;background:#26222e;border:0;font-size:2.2vh}
#lower{display:flex;align-items:center;height:28vh;padding:0 5vh;background:#16141a}
#message{flex:1;min-width:0;margin:0 5vh 0 0}
#words{margin:0;font-size:4.8vh;line-height:1.35}
#writer{margin:1vh 0 0;color:#c9c5cf;font-size:3.2vh;line-height:1.2;white-space:nowrap;overflow:hidden}
#code{margin:0 0 0 auto;text-align:center;color:#c9c5cf;font-size:2.2vh}
#qr{display:block;width:20vh;height:20vh;margin:0 auto .6vh;background:#fff;border-radius:1vh}
`;

/** The empty stage. Its script, from server/browser, pairs the display and fills it. */
export const displayPage = (ctx: RequestContext): string =>
  pageAnswer(ctx, {
    title: "빈소 모니터",
    style: STYLE,
    scriptUrl: "/scripts/display.js",
    body: (
      <>
        <main id="pairing" hidden>
          <form>
            <h1>빈소 모니터 연결</h1>
            <p>앱의 모니터 관리에 나온 여섯 글자를 입력해 주세요.</p>
            <Field name="pairCode" label="연결 코드" autoComplete="off" autoCapitalize="characters" required />
            <p id="pairing-error" role="alert" />
            <button className="primary">연결</button>
          </form>
        </main>
        <main id="show" hidden>
          <div id="upper">
            <div id="person">
              <img id="portrait" alt="영정 사진" hidden />
              <h1 id="name" className="serif" />
              <p id="room" />
            </div>
            <div id="stage" hidden>
              <video id="film" playsInline />
              <img id="still" alt="현장 사진" hidden />
              <button id="sound" hidden>
                소리 켜기
              </button>
            </div>
          </div>
          <div id="lower">
            <blockquote id="message">
              <p id="words" />
              <p id="writer" />
            </blockquote>
            <figure id="code" hidden>
              <img id="qr" alt="부고 QR 코드" />
              <figcaption>부고와 조문 메시지</figcaption>
            </figure>
          </div>
        </main>
        <button id="again" hidden>
          다른 빈소 연결
        </button>
        <noscript>빈소 모니터는 자바스크립트를 켜야 동작합니다.</noscript>
      </>
    ),
  });
