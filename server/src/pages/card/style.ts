import { CARD_TEMPLATES } from "@memorial/domain";

const PAPERS = Object.entries(CARD_TEMPLATES).map(([id, { paper }]) => `.card.${id}{background:${paper}}`);

export const CARD_STYLE = `
main{padding-top:1.1rem}
.card{overflow:hidden;border-radius:24px;box-shadow:0 7px 18px rgba(60,50,84,.14)}
.card img{display:block;width:100%}
.letter{padding:.4rem 1.35rem 1.7rem;line-height:1.75}
.letter h1{margin:.5rem 0 1.3rem;font-size:1.4rem;font-weight:600;text-align:center;letter-spacing:.04em}
.letter p{margin:0 0 .9rem}
.letter .signature{margin:1.5rem 0 0;text-align:right;font-weight:600}
${PAPERS.join("")}
#gift{padding-top:1.2rem}
.item{display:flex;gap:1rem;align-items:center;margin:0 0 1.1rem}
.item img{flex:none;width:6rem;height:6rem;object-fit:cover;border-radius:20px}
.item p{margin:0}
.terms{margin:1.3rem 0 .3rem;font-size:.85rem}
.terms dl{display:grid;grid-template-columns:auto 1fr;gap:.2rem .8rem;margin:.5rem 0}
.terms dt{color:var(--quiet)}
.terms dd,.terms p{margin:0}
.steps{margin:1.2rem 0;padding:0;list-style:none}
.steps li{position:relative;margin-left:6px;padding:0 0 1rem 1.2rem;border-left:2px solid var(--line);line-height:1.3}
.steps li:last-child{padding-bottom:0;border-color:transparent}
.steps li::before{content:"";position:absolute;left:-8px;top:.2rem;width:14px;height:14px;border-radius:50%;background:var(--text)}
.steps .note{display:block;margin-top:.15rem}
.tracking{user-select:all;-webkit-user-select:all}
details{margin-top:1rem;border-top:1px solid var(--line)}
summary{padding:1rem 0 .3rem;min-height:48px;cursor:pointer;color:var(--soft)}
footer{margin-top:2rem;text-align:center}
@media (max-width:16em){
.letter{padding:.4rem .5rem 1rem}
.letter h1{font-size:1.15rem}
.item,.terms dl{display:block}
.terms{padding:.5rem}
.terms dd{margin-bottom:.4rem}
}
`;
