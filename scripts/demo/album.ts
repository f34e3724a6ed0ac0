import sharp from "sharp";
import { dot, filtered, gradient, line, place, seededRange, shape, svg, times, type Point } from "../pictures/brush";

const between = seededRange(3);

function band(id: string, top: number, height: number, ...colors: string[]) {
  return `${gradient(id, "down", ...colors)}<rect y="${top}" width="1200" height="${height}" fill="url(#${id})"/>`;
}

function hill(base: number, height: number, fill: string) {
  const [slow, quick] = [between(0, 7), between(0, 7)];
  const rise = (x: number) => Math.sin(x / 210 + slow) + Math.sin(x / 83 + quick) / 4;
  return shape(`M0 900${times(121, (step) => `L${step * 10} ${base - rise(step * 10) * height}`)}V900Z`, fill);
}

const sun = (at: Point, glow: string) => filtered("mist", dot(at, 130, glow)) + dot(at, 56, "#FFFAEC");

/** Dots scattered over an ellipse: a tree's crown, a bed of flowers, falling snow. */
function scatter([x, y]: Point, [wide, tall]: Point, count: number, size: number, colors: string[]) {
  return times(count, (index) => {
    const [angle, reach] = [between(0, 7), Math.sqrt(between(0, 1))];
    const at = [x + Math.cos(angle) * reach * wide, y + Math.sin(angle) * reach * tall] as const;
    return dot(at, between(size / 2, size), colors[index % colors.length] ?? "none", 0.9);
  });
}

const tree = (at: Point, scale: number, leaves: string[], fruit = "") =>
  place(
    at,
    line("M0 0C8-70-10-130 4-210M0-110Q-50-150-92-220M2-140Q60-170 96-236", "#65503F", 15) +
      scatter([0, -270], [190, 110], 260, 22, leaves) +
      (fruit && scatter([0, -260], [170, 92], 30, 12, [fruit])),
    { scale },
  );

const house = (at: Point, roof: string, window: string) =>
  place(
    at,
    shape("M-150 0V-112H150V0Z", "#F2E7D2") +
      times(3, (bay) => shape(`M${bay * 96 - 124}-14v-74h56v74Z`, window, "#85684C")) +
      times(4, (post) => line(`M${post * 98 - 147} 0V-108`, "#7A5C43", 8)) +
      shape("M-206-122Q-146-128-116-192 0-178 116-192 146-128 206-122 170-96 0-100T-206-122Z", roof),
  );

/** Someone seen from behind, in a jacket and a long skirt or in trousers. */
function figure(at: Point, scale: number, top: string, skirt?: string, hair = "#3A3230") {
  const below = skirt
    ? shape("M-17-108Q-42-50-44 0 0 10 44 0 42-50 17-108Z", skirt)
    : line("M-10-76V-4M10-76V-4", "#4C5463", 17);
  const hem = skirt ? -100 : -68;
  const jacket = shape(`M-21${hem}V-126Q0-144 21-126V${hem}Z`, top) + line("M-19-126-36-82M19-126 36-82", top, 13);
  return place(at, below + jacket + dot([0, -141], 7, "#E6C3A5") + dot([0, -157], 17, hair), { scale });
}

const SCENES: Record<string, () => string> = {
  "살구꽃 피던 고향 집": () =>
    band("sky", 0, 600, "#C5DCE6", "#FAF1E1") +
    hill(430, 60, "#B4C9BF") +
    hill(530, 36, "#9BB896") +
    hill(630, 10, "#BCCB92") +
    house([420, 650], "#5E6670", "#FBF6E8") +
    tree([900, 700], 1.25, ["#F6D3D6", "#FBE8E6", "#EDB7C0"]) +
    figure([680, 740], 0.8, "#F4DE8A", "#D2706E"),
  "두 분이 처음 함께 본 바다": () =>
    band("sky", 0, 520, "#A9B6D3", "#F3CDB6", "#FBE3BB") +
    sun([780, 440], "#FFE9BC") +
    band("sea", 480, 300, "#9DB2C4", "#6F93AB") +
    times(26, (n) => line(`M${740 + between(-n * 5, n * 5)} ${490 + n * 8}h${between(30, 100)}`, "#FDEBC8", 3, 0.7)) +
    hill(716, 12, "#F7F1E6") +
    hill(736, 10, "#E2CDAB") +
    figure([400, 790], 1.5, "#5D6B84") +
    figure([506, 790], 1.38, "#FAF4E8", "#C98389"),
  "남매와 나선 봄 소풍": () =>
    band("sky", 0, 600, "#A9CFE6", "#F1F5E8") +
    filtered("soft", scatter([330, 190], [150, 22], 26, 42, ["#FFFFFF"])) +
    hill(440, 50, "#A3C2B4") +
    hill(540, 24, "#8DB583") +
    hill(600, 12, "#C9CC6A") +
    tree([980, 600], 0.8, ["#7FA877", "#96BA83", "#6B9669"]) +
    scatter([600, 790], [820, 180], 1700, 7, ["#F5DC55", "#FAEB8E", "#9DB45C"]) +
    figure([540, 760], 1.45, "#FAF4E8", "#7C9CB8") +
    figure([450, 764], 0.95, "#D98763") +
    figure([626, 764], 0.85, "#FAF4E8", "#DA8C9B"),
  "해마다 이웃과 나누시던 감": () =>
    band("sky", 0, 620, "#BBD3E0", "#FBEBD0") +
    hill(450, 60, "#D2B99B") +
    hill(550, 30, "#C29A6B") +
    hill(650, 8, "#E0C383") +
    house([850, 670], "#5E6670", "#FBF6E8") +
    tree([320, 740], 1.45, ["#A5A362", "#C2B068", "#8C9459"], "#E4762B") +
    figure([560, 770], 1.25, "#EFE2C8", "#96684F", "#77706E"),
  "온 가족이 모인 설날": () =>
    band("sky", 0, 640, "#56668C", "#B9B5C9") +
    sun([930, 190], "#C9CCDF") +
    hill(470, 60, "#929CB8") +
    hill(560, 30, "#BCC4D6") +
    hill(630, 8, "#EEF0F5") +
    filtered("mist", dot([600, 620], 150, "#FBE0A4", 0.7)) +
    house([600, 650], "#F9FAFC", "#F8D488") +
    tree([170, 680], 0.9, ["#F4F6FA", "#D9DFEA"]) +
    scatter([600, 400], [800, 560], 260, 5, ["#FFFFFF"]),
  "손녀와 걷던 코스모스 길": () =>
    band("sky", 0, 600, "#C7C4DE", "#FAD9BE", "#FCEBC8") +
    sun([600, 400], "#FFF0C6") +
    hill(480, 36, "#C3B3BC") +
    hill(550, 8, "#A5AF84") +
    shape("M585 548Q520 700 330 900H870Q680 700 615 548Z", "#EAD7B4") +
    times(2, (side) =>
      scatter([60 + side * 1080, 740], [370, 170], 520, 9, ["#E9A3BA", "#FBF1F0", "#CF7C9E", "#87996B"]),
    ) +
    figure([566, 780], 1.35, "#C9B6CF", "#80628B", "#DCDCDE") +
    figure([648, 782], 0.85, "#F4DE8A", "#D2706E"),
};

/** A life in six pictures, each with its caption. */
export const drawAlbum = () =>
  Promise.all(
    Object.entries(SCENES).map(async ([caption, draw]) => ({
      caption,
      photo: await sharp(Buffer.from(svg(1200, 900, "#FFFFFF", draw())), { density: 120 })
        .jpeg({ quality: 90 })
        .toBuffer(),
    })),
  );
