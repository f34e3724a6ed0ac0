import { announcementOf, honouredName, type List, type PublicMessage } from "@memorial/domain";
import type { PageParts } from "../../pages";
import { pagePathOf, type NoticeRow } from "../read";
import { CARD } from "./card";
import { GuestBook, Messages, type RefusedForm } from "./guest-book";
import { SCRIPT } from "./script";
import { Accounts, Heading, Mourners, Place, Schedule, Section } from "./sections";
import { STYLE } from "./style";
import type { NoticeView } from "./view";

function Head({ notice, title }: Pick<NoticeView, "notice"> & { title: string }) {
  // A chat keeps its preview for hours, so nothing that may be corrected goes here.
  const preview = {
    type: "website",
    locale: "ko_KR",
    title,
    description: announcementOf(notice),
    site_name: notice.funeralHome?.name,
    url: notice.publicUrl,
    image: notice.cardUrl,
    "image:width": CARD.width,
    "image:height": CARD.height,
  };
  return (
    <>
      {/* iOS would offer to dial an account number. */}
      <meta name="format-detection" content="telephone=no" />
      {Object.entries(preview).map(
        ([name, value]) => value && <meta key={name} property={`og:${name}`} content={String(value)} />,
      )}
    </>
  );
}

function Footer({ notice: { funeralHome: home }, qrCode }: NoticeView) {
  return (
    <footer>
      {qrCode && <img className="qr" src={qrCode} alt="이 부고를 여는 QR 코드" />}
      {home && (
        <p>
          <b>{home.name}</b> {home.phone}
        </p>
      )}
      <p className="note">이 부고는 앱 설치나 비밀번호, 결제 정보를 요구하지 않습니다.</p>
    </footer>
  );
}

export function noticePage(view: NoticeView, refused?: RefusedForm): PageParts {
  const { notice, video, poster } = view;
  const title = `[부고] ${honouredName(notice)}`;
  return {
    title,
    head: <Head notice={notice} title={title} />,
    style: STYLE,
    script: SCRIPT,
    body: (
      <main>
        {!notice.publicUrl && <p className="banner draft">미리보기입니다. 게시하기 전에는 부고가 공개되지 않습니다.</p>}
        <Heading {...view} />
        <div className="sheet">
          <Schedule {...view} />
          <Place {...notice} />
          <Mourners {...notice} />
          {notice.message && (
            <Section id="message" title="드리는 말씀">
              <p className="written">{notice.message}</p>
            </Section>
          )}
          <Accounts {...notice} />
        </div>
        {video && (
          <Section id="video" title="추모 영상">
            <video src={video} poster={poster ?? undefined} controls playsInline preload="none" />
          </Section>
        )}
        <GuestBook {...view} refused={refused} />
        <Footer {...view} />
        <p id="said" role="status" />
      </main>
    ),
  };
}

export function guestBookPage(row: NoticeRow, messages: List<PublicMessage>): PageParts {
  const path = pagePathOf(row.publicSlug);
  const title = `${honouredName(row)} 조문록`;
  return {
    title,
    style: STYLE,
    body: (
      <main>
        <a className="button" href={`${path}#guest-book`}>
          부고로 돌아가기
        </a>
        <h1 className="serif">{title}</h1>
        <Messages path={path} messages={messages} />
      </main>
    ),
  };
}
