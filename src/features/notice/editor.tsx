import type { Notice, NoticeChanges } from "@memorial/domain";
import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PendingMark, SectionHeader, TextField, type TextFieldProps } from "@/components";
import type { Landmark } from "./Shortcuts";
import type { NoticeField } from "./use-notice";
import type { TypedField, useTyping } from "./use-typing";

export interface Editor {
  notice: Notice;
  readOnly: boolean;
  save: (changes: NoticeChanges) => void;
  typing: ReturnType<typeof useTyping>;
  /** Fields whose edits can't reach the server for now. */
  held: NoticeField[];
  /** The section headers that the shortcuts scroll to. */
  landmarks: Map<Landmark, View | null>;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error("useEditor works only inside the Notice Editor.");
  return editor;
}

export function NoticeTextField({ field, ...props }: { field: TypedField } & Partial<TextFieldProps>) {
  const { t } = useTranslation("notice");
  const { typing, readOnly } = useEditor();
  return <TextField label={t(`fields.${field}`)} disabled={readOnly} {...props} {...typing.bind(field)} />;
}

export function EditorSection({
  fields,
  landmark,
  ...header
}: {
  title: string;
  count?: number | string;
  fields: NoticeField[];
  landmark?: Landmark;
}) {
  const { held, landmarks } = useEditor();
  return (
    <View collapsable={false} ref={(view) => void (landmark && landmarks.set(landmark, view))}>
      <SectionHeader {...header} trailing={fields.some((field) => held.includes(field)) && <PendingMark />} />
    </View>
  );
}
