import { getAddOnPrices, setAddOnPrices, typedPriceSchema, type AddOnPrices } from "@memorial/domain";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { ActionError, FormTextField, QueryView, Sheet, useSchemaForm } from "@/components";
import { useAction, useResource } from "@/services";

const formSchema = z.object({ video: typedPriceSchema, monitor: typedPriceSchema });

function PricesForm({ prices, onClose }: { prices: AddOnPrices; onClose: () => void }) {
  const { t } = useTranslation("sales");
  const form = useSchemaForm(formSchema, { video: String(prices.video), monitor: String(prices.monitor) });
  const save = useAction(setAddOnPrices, { onSuccess: onClose });
  return (
    <Sheet
      title={t("prices.title")}
      description={t("prices.note")}
      onClose={onClose}
      onSave={form.handleSubmit((body) => save.run({ body }))}
      busy={save.busy}
      dirty={form.formState.isDirty}
      footer={<ActionError action={save} />}
    >
      <FormTextField control={form.control} name="video" label={t("prices.video")} keypad="number" />
      <FormTextField control={form.control} name="monitor" label={t("prices.monitor")} keypad="number" />
    </Sheet>
  );
}

export function PricesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("sales");
  const query = useResource(getAddOnPrices, {}, { scope: "prices" });
  if (query.data) return <PricesForm prices={query.data} onClose={onClose} />;
  return (
    <Sheet title={t("prices.title")} onClose={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Sheet>
  );
}
