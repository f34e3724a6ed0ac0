import { getThanksBasis, type ThanksBasis } from "@memorial/domain";
import { call, everyPage, useResource } from "@/services";

async function readBasis(id: string, signal: AbortSignal): Promise<ThanksBasis> {
  const pages = await everyPage((query) => call(getThanksBasis, { params: { id }, query }, { signal }));
  return {
    ...pages[0],
    guests: pages.flatMap((page) => page.guests),
    notified: pages.flatMap((page) => page.notified),
    thanked: pages.flatMap((page) => page.thanked),
    nextCursor: null,
  };
}

export const useThanksBasis = (id: string, options: { offline: boolean; enabled: boolean }) =>
  useResource(
    getThanksBasis,
    { params: { id } },
    { ...options, scope: [id, "hall"], queryFn: ({ signal }) => readBasis(id, signal) },
  );
