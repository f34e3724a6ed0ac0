// Draws the cards' and the starting gifts' pictures into assets/pictures: `npm run build:pictures`.
import { CARD_TEMPLATES, cardTemplateIdSchema, type CardTemplateId } from "@memorial/domain";
import sharp from "sharp";
import { gradient, svg } from "./brush";
import { chrysanthemum } from "./chrysanthemum";
import { honey, parcel, riceCakes, tea, towels } from "./gifts";
import { lily } from "./lily";
import { lotus } from "./lotus";
import { mountains } from "./mountains";
import { orchid } from "./orchid";
import { plum } from "./plum";

const CARDS: Record<CardTemplateId, (paper: string) => string> = {
  chrysanthemum,
  mountains,
  orchid,
  plum,
  lily,
  lotus,
};

const GIFTS = [
  { name: "towels", ground: "#E4E6E8", draw: towels },
  { name: "tea", ground: "#E3E7DA", draw: tea },
  { name: "rice-cakes", ground: "#E9E0D4", draw: riceCakes },
  { name: "honey", ground: "#EFE6D3", draw: honey },
  { name: "parcel", ground: "#E9E6E1", draw: parcel },
];

const save = (name: string, picture: string) =>
  sharp(Buffer.from(picture))
    .jpeg({ quality: 88, mozjpeg: true, chromaSubsampling: "4:4:4" })
    .toFile(`assets/pictures/${name}.jpg`);

for (const id of cardTemplateIdSchema.options) {
  const { paper } = CARD_TEMPLATES[id];
  // The picture ends in bare paper, which the letter below it continues.
  const hem = `${gradient("hem", "down", `${paper}00`, paper)}<rect y="490" width="1200" height="90" fill="url(#hem)"/>`;
  await save(
    `card-${id}`,
    svg(1200, 600, paper, `${CARDS[id](paper)}${hem}<rect y="579" width="1200" height="21" fill="${paper}"/>`),
  );
}
for (const { name, ground, draw } of GIFTS) await save(`gift-${name}`, svg(800, 600, ground, draw()));
