import { CARD_HEADING, familyOf, salutationOf, signatureOf, type CardTemplateId, type Letter } from "@memorial/domain";
import type { PageParts } from "../frame";
import type { RefusedForm } from "./address-form";
import { GiftSection, type ShownGift } from "./gift-section";
import { CARD_STYLE } from "./style";

export type { RefusedForm };

interface CardPageProps {
  path: string;
  letter: Letter;
  templateId: CardTemplateId;
  pictureUrl: string;
  gift: ShownGift | null;
  refused?: RefusedForm;
}

export function cardPage({ path, letter, templateId, pictureUrl, gift, refused }: CardPageProps): PageParts {
  const title = `${familyOf({ ...letter, senderName: "" })}이 전하는 감사 인사`;
  const home = letter.funeralHome;
  return {
    title,
    style: CARD_STYLE,
    head: (
      <>
        <meta property="og:title" content={title} />
        <meta property="og:description" content="보내 주신 위로에 깊이 감사드립니다." />
        <meta property="og:image" content={pictureUrl} />
      </>
    ),
    body: (
      <main>
        <article className={`card ${templateId}`}>
          <img src={pictureUrl} alt="" width={1200} height={600} />
          <div className="letter serif">
            <h1>{CARD_HEADING}</h1>
            {letter.recipientName && (
              <p>
                <b>{salutationOf(letter.recipientName)}</b>
              </p>
            )}
            <p className="written">{letter.greeting}</p>
            <p className="signature">{signatureOf(letter)}</p>
          </div>
        </article>
        {gift && <GiftSection {...{ path, letter, gift, refused }} />}
        {home && (
          <footer className="note">
            유가족을 대신하여 {home.name}에서 전해 드립니다.
            <br />
            문의 <a href={`tel:${home.phone.replace(/[^\d+]/g, "")}`}>{home.phone}</a>
          </footer>
        )}
      </main>
    ),
  };
}
