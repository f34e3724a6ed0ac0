import { formatPhone, listHalls } from "@memorial/domain";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListScreen } from "@/components";
import { refresh, useList } from "@/services";
import { useUser } from "@/state";
import { HallCard } from "./HallSummary";

/** For a family with several halls, or with none. */
export function ChooseHallScreen() {
  const { t } = useTranslation(["halls", "common"]);
  const phone = formatPhone(useUser()?.phone ?? "");
  const halls = useList(listHalls, {}, { scope: "halls", offline: true, staleTime: 0 });
  return (
    <ListScreen
      title={t("choose.title")}
      actions={[
        { icon: "settings-outline", label: t("common:dock.settings"), onPress: () => router.push("/settings") },
      ]}
      query={halls}
      items={halls.items}
      keyExtractor={(hall) => hall.id}
      renderItem={({ item }) => <HallCard hall={item} />}
      empty={{
        icon: "flower-outline",
        title: t("choose.none"),
        message: t("choose.noneHelp", { phone }),
        action: { label: t("choose.lookAgain"), variant: "secondary", onPress: () => refresh() },
      }}
    />
  );
}
