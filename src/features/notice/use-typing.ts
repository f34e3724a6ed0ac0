import { explainFields, noticeFieldsSchema, type Notice, type NoticeChanges } from "@memorial/domain";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import { useKept } from "@/features/recipients";
import { useLanguage } from "@/locales";
import { saveNotice } from "./use-notice";

const PAUSE_MS = 700;

export type TypedField = "deceasedName" | "title" | "age" | "room" | "restingPlace" | "schedule" | "message";

interface Entry {
  text: string;
  saved: boolean;
  /** Left over from the app's last run, so it waits to be saved on purpose. */
  restored?: boolean;
}

/** What is in a field while it is being typed in, which no one else's edit may disturb. */
type Typed = Partial<Record<TypedField, Entry>>;

/** Unsaved text as the device keeps it, with the saved text that it was typed over. */
type Unsaved = { field: TypedField; text: string; over: string }[];

const AGE_IN_DIGITS = { ko: "나이를 숫자로 입력해 주세요.", en: "Enter the age in digits." };

function read(field: TypedField, text: string) {
  const value = field !== "age" ? text : text.trim() === "" ? null : Number(text.replace(/세\s*$/, ""));
  const { data, error } = noticeFieldsSchema.shape[field].safeParse(value);
  const problem = error && (Number.isNaN(value) ? AGE_IN_DIGITS : explainFields(error).body);
  return { value: data, problem };
}

const entriesOf = (typed: Typed) => Object.entries(typed) as [TypedField, Entry][];
const savedText = (notice: Notice | undefined, field: TypedField) => String(notice?.[field] ?? "");

/** A draft saves at each pause in the typing. On a published notice a field goes live when it is left or saved. */
export function useTyping(hallId: string, notice: Notice | undefined) {
  const language = useLanguage();
  const [typed, setTyped] = useState<Typed>({});
  const latest = useRef(typed);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isDraft = notice?.state === "draft";

  /** Saves each valid field, and says whether all were. */
  const commit = useCallback(
    ({ stillTyping = false, inPassing = false } = {}): boolean => {
      clearTimeout(pause.current);
      const changes: Record<string, unknown> = {};
      const kept: Typed = {};
      for (const [field, entry] of entriesOf(latest.current)) {
        if (entry.restored && (stillTyping || inPassing)) {
          kept[field] = entry;
          continue;
        }
        const { value, problem } = read(field, entry.text);
        if (!problem && !entry.saved) changes[field] = value;
        if (problem || stillTyping) kept[field] = { text: entry.text, saved: !problem };
      }
      if (Object.keys(changes).length > 0) void saveNotice(hallId, changes as NoticeChanges);
      latest.current = kept;
      setTyped(kept);
      return entriesOf(kept).every(([, { saved }]) => saved);
    },
    [hallId],
  );

  useFocusEffect(useCallback(() => () => void commit({ inPassing: true }), [commit]));

  const [onDevice, keep] = useKept<Unsaved>(`typing:${hallId}`, []);
  const restore = useEffectEvent(() => {
    // Where someone has changed the field since, their text stands.
    const current = onDevice.filter(({ field, over }) => over === savedText(notice, field));
    const entries = current.map(({ field, text }) => [field, { text, saved: false, restored: true }]);
    latest.current = { ...Object.fromEntries(entries), ...latest.current };
    setTyped(latest.current);
  });
  const keepUnsaved = useEffectEvent(() => {
    const entries = entriesOf(latest.current).filter(([, { saved }]) => !saved);
    if (!notice || entries.length + onDevice.length === 0) return;
    keep(entries.map(([field, { text }]) => ({ field, text, over: savedText(notice, field) })));
  });
  const rest = useEffectEvent(() => {
    if (isDraft) commit({ stillTyping: true });
    keepUnsaved();
  });

  const loaded = notice !== undefined;
  useEffect(() => void (loaded && restore()), [loaded]);
  useEffect(() => {
    const keeping = setTimeout(() => keepUnsaved(), PAUSE_MS);
    return () => clearTimeout(keeping);
  }, [typed]);
  useEffect(() => {
    const watch = AppState.addEventListener("change", () => rest());
    return () => watch.remove();
  }, []);

  function type(field: TypedField, text: string) {
    latest.current = { ...latest.current, [field]: { text, saved: false } };
    setTyped(latest.current);
    clearTimeout(pause.current);
    if (isDraft) pause.current = setTimeout(() => commit({ stillTyping: true }), PAUSE_MS);
  }

  function bind(field: TypedField) {
    const text = typed[field]?.text;
    return {
      value: text ?? savedText(notice, field),
      error: text === undefined ? undefined : read(field, text).problem?.[language],
      onChangeText: (next: string) => type(field, next),
      onBlur: () => void commit({ inPassing: true }),
    };
  }

  const unsaved = entriesOf(typed).filter(([, { saved }]) => !saved);
  const invalid = unsaved.filter(([field, { text }]) => read(field, text).problem).map(([field]) => field);
  return { bind, type, commit, hasUnsaved: unsaved.length > 0, invalid };
}
