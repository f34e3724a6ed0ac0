import type { Notice } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionError, Card, QrCode, Row, SectionHeader, Sheet } from "@/components";
import { copyText, downloadAndShare, shareText, useTask } from "@/services";

export function ShareSection({ notice: { publicUrl, cardUrl }, text }: { notice: Notice; text: string }) {
  const { t } = useTranslation("sending");
  const [showsCode, setShowsCode] = useState(false);
  const shareCard = useTask((url: string) => downloadAndShare(url, t("share.cardFile")));
  if (!publicUrl || !cardUrl) return null;
  return (
    <>
      <SectionHeader title={t("share.title")} />
      <Card rows>
        <Row
          icon="chatbubble-outline"
          title={t("share.text")}
          subtitle={t("share.textHint")}
          onPress={() => shareText(text)}
        />
        <Row icon="link-outline" title={t("share.link")} onPress={() => copyText(publicUrl)} />
        <Row
          icon="image-outline"
          title={t("share.card")}
          disabled={shareCard.busy}
          onPress={() => shareCard.run(cardUrl)}
        />
        <Row icon="qr-code-outline" title={t("share.qr")} onPress={() => setShowsCode(true)} />
      </Card>
      <ActionError action={shareCard} />
      <Sheet
        bare
        open={showsCode}
        title={t("share.qrTitle")}
        description={t("share.qrHint")}
        onClose={() => setShowsCode(false)}
      >
        <QrCode value={publicUrl} label={t("share.qrTitle")} size={240} />
      </Sheet>
    </>
  );
}
