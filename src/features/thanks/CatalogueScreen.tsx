import { formatWon, listGiftItems, type GiftItem } from "@memorial/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, Button, Card, Picture, QueryView, Row, Screen, SectionHeader, StatusPill } from "@/components";
import { useLanguage } from "@/locales";
import { useResource } from "@/services";
import { GiftItemSheet } from "./GiftItemSheet";

export function CatalogueScreen() {
  const { t } = useTranslation("thanks");
  const language = useLanguage();
  const [editing, setEditing] = useState<GiftItem | "new">();
  const catalogue = useResource(listGiftItems, { query: { include: "retired" } }, { scope: "gifts", offline: true });

  const section = (title: string, items: GiftItem[]) =>
    items.length > 0 && (
      <>
        <SectionHeader title={title} count={items.length} />
        <Card rows>
          {items.map((item) => (
            <Row
              key={item.id}
              title={item.name}
              subtitle={formatWon(item.price, language)}
              leading={<Picture uri={item.imageUrl} label="" style={styles.picture} />}
              onPress={() => setEditing(item)}
            >
              {item.examplePrice && <StatusPill tone="attention" label={t("example.mark")} />}
            </Row>
          ))}
        </Card>
      </>
    );

  return (
    <Screen
      title={t("catalogue.title")}
      onRefresh={catalogue.refetch}
      footer={<Button icon="add" label={t("catalogue.add")} onPress={() => setEditing("new")} />}
    >
      <QueryView
        query={catalogue}
        empty={{ icon: "gift-outline", title: t("catalogue.empty") }}
        isEmpty={({ items }) => items.length === 0}
      >
        {({ items }) => (
          <>
            {items.some((item) => item.active && item.examplePrice) && (
              <Banner tone="attention" message={t("example.howTo")} />
            )}
            {section(
              t("catalogue.offered"),
              items.filter((item) => item.active),
            )}
            {section(
              t("catalogue.retired"),
              items.filter((item) => !item.active),
            )}
          </>
        )}
      </QueryView>
      {editing && (
        <GiftItemSheet item={editing === "new" ? undefined : editing} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { width: 76, height: 60 } });
