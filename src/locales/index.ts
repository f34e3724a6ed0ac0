import { languageOf, type Language } from "@memorial/domain";
import { getLocales, useLocales } from "expo-localization";
import { createInstance } from "i18next";
import { useEffect } from "react";
import { initReactI18next, useTranslation } from "react-i18next";
import en from "./en";
import ko from "./ko";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof ko;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ko, en },
  lng: languageOf(getLocales()[0]?.languageTag),
  fallbackLng: "ko",
  defaultNS: "common",
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => languageOf(i18n.language);

/** Android changes its language without restarting the app. */
export function useDeviceLanguage(): void {
  const language = languageOf(useLocales()[0]?.languageTag);
  useEffect(() => {
    if (language !== currentLanguage()) void i18n.changeLanguage(language);
  }, [language]);
}

/** The language to pass to the domain's formatters and wordings. */
export const useLanguage = (): Language => languageOf(useTranslation().i18n.language);
