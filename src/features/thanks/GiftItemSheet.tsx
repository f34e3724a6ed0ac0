import {
  addGiftItem,
  giftItemFormSchema,
  setGiftPicture,
  typedPriceSchema,
  updateGiftItem,
  type GiftItem,
  type GiftItemForm,
} from "@memorial/domain";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionError, Button, FormTextField, Inline, Picture, Sheet, SwitchRow, useSchemaForm } from "@/components";
import { call, pickPhoto, refresh, upload, useTask, type PickedFile } from "@/services";

const typedItemSchema = giftItemFormSchema.extend({ price: typedPriceSchema });

export function GiftItemSheet({ item, onClose }: { item?: GiftItem; onClose: () => void }) {
  const { t } = useTranslation("thanks");
  const { name = "", description = "", price = "" } = item ?? {};
  const form = useSchemaForm(typedItemSchema, { name, description, price: String(price) });
  const [active, setActive] = useState(item?.active ?? true);
  const [picture, setPicture] = useState<PickedFile>();
  const [idempotencyKey] = useState(() => randomUUID());
  // A gift whose picture was refused is already saved, so another try edits it.
  const savedId = useRef(item?.id);

  const choosing = useTask(pickPhoto, { onSuccess: (picked) => picked && setPicture(picked) });

  const saving = useTask(
    async (body: GiftItemForm) => {
      const { id } = savedId.current
        ? await call(updateGiftItem, { params: { id: savedId.current }, body })
        : await call(addGiftItem, { body }, { idempotencyKey });
      savedId.current = id;
      if (picture) await upload(setGiftPicture, { params: { id }, file: picture });
    },
    { scope: "gifts", onSuccess: onClose, onError: () => void refresh("gifts") },
  );

  return (
    <Sheet
      title={t(item ? "catalogue.edit" : "catalogue.add")}
      description={item && t("catalogue.pastOrders")}
      dirty={form.formState.isDirty || picture !== undefined || active !== (item?.active ?? true)}
      busy={saving.busy}
      footer={<ActionError action={saving.error ? saving : choosing} />}
      onSave={form.handleSubmit((fields) => saving.run({ ...fields, active }))}
      onClose={onClose}
    >
      <Inline gap="md">
        <Picture uri={picture?.uri ?? item?.imageUrl} label="" placeholder="gift-outline" style={styles.picture} />
        <Button compact grow variant="secondary" label={t("catalogue.picture")} onPress={() => choosing.run()} />
      </Inline>
      <FormTextField control={form.control} name="name" label={t("catalogue.name")} />
      <FormTextField control={form.control} name="price" keypad="number" label={t("catalogue.price")} />
      <FormTextField control={form.control} name="description" optional label={t("catalogue.description")} />
      {item && (
        <SwitchRow
          title={t("catalogue.offered")}
          subtitle={t("catalogue.retireHint")}
          checked={active}
          onChange={setActive}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { width: 112, height: 84 } });
