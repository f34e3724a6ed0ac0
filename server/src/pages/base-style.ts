/** What every public page starts from: paper-white, black, large, and in the device's own fonts. */
export const BASE_STYLE = `
:root{--text:#211e29;--soft:#494650;--quiet:#615e66;--line:#e2e0de;--outline:#8c8a8f;--fill:#f4f2ef;--error:#7a3f22;
  --serif:"Noto Serif KR","Noto Serif CJK KR","Nanum Myeongjo",AppleMyungjo,Batang,serif}
*{box-sizing:border-box}
html{font-size:112.5%;-webkit-text-size-adjust:100%}
body{margin:0;background:#fffefc;color:var(--text);line-height:1.6;word-break:keep-all;overflow-wrap:anywhere;
  font-family:-apple-system,"Apple SD Gothic Neo","Noto Sans KR","Noto Sans CJK KR","Malgun Gothic",sans-serif}
main{max-width:34rem;margin:0 auto;padding:1.75rem 20px 3rem}
h1,h2,h3{line-height:1.35}
h1{font-size:1.6rem}
h2{font-size:1.15rem}
a{color:inherit}
img,video{max-width:100%;height:auto}
[hidden]{display:none!important}
:focus-visible{outline:3px solid var(--text);outline-offset:2px}
label{display:block;margin-top:1rem;font-weight:600}
input,textarea,select{display:block;width:100%;min-height:52px;margin-top:.3rem;padding:.6rem .8rem;font:inherit;
  font-weight:400;color:inherit;background:#fff;border:1px solid var(--outline);border-radius:16px}
[aria-invalid=true]{border:2px solid var(--error)}
.choice{display:flex;gap:.7rem;align-items:center;min-height:48px;margin-top:.4rem;font-weight:400}
[type=checkbox],[type=radio]{flex:none;width:26px;height:26px;min-height:0;margin:0;accent-color:var(--text)}
button,.button{display:inline-flex;align-items:center;justify-content:center;min-height:48px;padding:.3rem 1.1rem;
  font:inherit;font-weight:600;color:inherit;text-decoration:none;background:var(--fill);border:1px solid var(--line);
  border-radius:28px;cursor:pointer}
button:active,.button:active,button:disabled{opacity:.7}
.primary{width:100%;min-height:56px;margin-top:1.2rem;color:#f7f5fa;background:#26222e;border:0}
.serif{font-family:var(--serif)}
.note{color:var(--quiet);font-size:.85rem;font-weight:400}
.error{margin:.3rem 0;color:var(--error);font-weight:600}
.banner{padding:.9rem 1.1rem;background:var(--fill);border-radius:16px}
.written{white-space:pre-line}
`;
