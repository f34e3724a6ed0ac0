const SCREEN = `
header{text-align:center}
header .banner{padding:.6rem 1rem}
header h1{margin:1.1rem 0 0;font-size:1.85rem;font-weight:600}
h1 small{font-size:1.1rem;font-weight:500}
.mark{margin:0;padding-left:.5em;font-size:1.35rem;letter-spacing:.5em}
.mark:after{content:"";display:block;width:1px;height:1.1rem;margin:.5rem auto 0;background:var(--outline);
  transform:translateX(-.25em)}
.portrait{display:block;width:168px;aspect-ratio:3/4;object-fit:cover;margin:.9rem auto 0;padding:5px;background:#fff;
  border:1px solid var(--text)}
.life{margin:.25rem 0 0;color:var(--soft);font-size:.9rem}
.announcement{max-width:17em;margin:1rem auto;text-wrap:balance}
.draft{margin-top:0;font-size:.85rem;text-align:center}
section{margin-top:1.4rem;padding-top:1.4rem;border-top:1px solid var(--line)}
h2{margin:0 0 .8rem}
h3{margin:2rem 0 0;font-size:1rem}
section p{margin:.6rem 0}
ul{margin:0;padding:0;list-style:none}
dl{display:grid;grid-template-columns:fit-content(6em) 1fr;gap:.5rem 1.3rem;margin:0;align-items:baseline}
dl div{display:contents}
dt{min-width:2em;color:var(--soft)}
dd{margin:0;font-weight:500}
.room,.departure,.place{font-weight:700}
.place{font-size:1.1rem}
.unknown{color:var(--quiet);font-weight:400}
.names{display:flex;flex-wrap:wrap;gap:0 .9rem}
.reachable{flex-basis:100%}
.reachable a{display:inline-block;margin:-10px 0 -10px .4rem;padding:10px 0;font-weight:400}
.names:has(.reachable){row-gap:.5rem}
.actions{display:flex;flex-wrap:wrap;gap:8px;padding-top:.4rem}
.actions:empty{display:none}
.actions>*{flex:1 1 auto;padding:.3rem .7rem;font-size:.92rem}
#schedule .actions>*{flex-basis:40%}
.whole{-webkit-user-select:all;user-select:all}
#accounts li{margin-bottom:11px;padding:.9rem 1rem;background:var(--fill);border-radius:20px}
#accounts li p{margin:0}
#accounts button{width:100%;margin-top:.5rem;background:#fff;border-color:var(--outline)}
#accounts b{margin-right:.4rem}
.number{font-size:1.35rem;font-weight:600;font-variant-numeric:tabular-nums}
.number span{display:inline-block;margin-right:.3em}
video{display:block;width:100%;aspect-ratio:16/9;background:#000;border-radius:16px}
fieldset{min-width:0;margin:0;padding:0;border:0}
legend{padding:0;color:var(--soft)}
summary{padding:.6rem 0;font-weight:600;cursor:pointer}
form .banner{margin:0 0 1rem}
#write{scroll-margin-top:1rem}
form .note{margin:.2rem 0}
details .note{margin-top:.6rem}
.if-remote,.receipt,.qr{display:none}
form:has([value=remote]:checked) .if-remote,.receipt:target{display:block}
form:has([value=remote]:checked) .if-message{display:none}
.receipt{margin-top:1.6rem;font-weight:600;scroll-margin-top:5rem;outline:0}
.messages li{padding:.5rem 0;border-bottom:1px solid var(--line)}
.messages span{display:inline-block}
.messages b{margin-right:.3rem;color:var(--text)}
footer{margin-top:2.6rem;text-align:center}
footer p{margin:.2rem 0;text-wrap:balance}
#said{position:fixed;left:20px;right:20px;bottom:1rem;max-width:30rem;margin:0 auto;text-align:center;color:#f7f5fa;
  background:#26222e;border-radius:20px;pointer-events:none}
#said:not(:empty){padding:.8rem 1rem}
@media screen and (max-width:16em){
dl{display:block}
dd{margin-bottom:.6rem}
header h1{font-size:1.2rem}
.number{font-size:1.05rem}
.reachable a{margin-left:0}
#accounts li{padding:.5rem}
#accounts b{display:block}
#schedule .actions>*{flex-basis:100%}
}
`;

const PRINT = `
@page{size:A4;margin:14mm 16mm}
@media print{
html{font-size:10.5pt}
body{background:none;line-height:1.45}
main{position:relative;max-width:none;padding:0}
button,.actions,#video,#guest-book,#said,#accounts .note,footer .note{display:none!important}
header{min-height:42mm;padding:0 34mm}
header .banner{margin:0;padding:0;background:none}
header h1{margin-top:.5rem;font-size:2.2rem}
.mark:after{display:none}
.portrait{position:absolute;top:0;left:0;width:30mm;margin:0}
.announcement{max-width:none;margin:.5rem 0}
.sheet{display:grid;grid-template-columns:3fr 2fr;gap:0 8mm}
#mourners,#message,#accounts{grid-column:1/-1}
#mourners dl{grid-template-columns:repeat(2,fit-content(6em) 1fr)}
section{margin-top:.6rem;padding-top:.6rem}
h2{margin-bottom:.3rem}
section p{margin:.3rem 0}
dl{row-gap:.15rem}
#message p{font-size:.9rem;white-space:normal}
#accounts li{display:grid;grid-template-columns:1fr 1fr;margin:0;padding:0;background:none}
.number{font-size:1.1rem}
a{text-decoration:none}
footer{margin-top:1rem}
.qr{display:block;position:absolute;top:0;right:0;width:30mm}
}
`;

export const STYLE = SCREEN + PRINT;
