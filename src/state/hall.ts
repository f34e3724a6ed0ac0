import { getHall, may, type Permission } from "@memorial/domain";
import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import { useResource } from "@/services/queries";

export const HallIdContext = createContext<string | null>(null);

export function useHallId(): string {
  const id = useContext(HallIdContext);
  if (!id) throw new Error("useHallId works only on a screen under /hall/[hallId].");
  return id;
}

/** The hall that is open. Its layout shows a screen only once `hall` has loaded. */
export function useHall() {
  const { t } = useTranslation();
  const id = useHallId();
  const query = useResource(getHall, { params: { id } }, { scope: [id, "hall"], offline: true });
  const hall = query.data;
  return {
    id,
    hall,
    query,
    overline: hall && `${t("deceased", { name: hall.deceasedName })} · ${hall.room}`,
    readOnly: hall?.status === "archived",
    may: (permission: Permission) => hall !== undefined && may(permission, hall),
  };
}
