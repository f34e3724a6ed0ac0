import { createContext, useContext, type ReactNode } from "react";

/** What a layout gives every screen inside it. */
export interface Surroundings {
  overline?: string;
  banners?: ReactNode;
  onBack?: () => void;
  docked?: boolean;
}

const SurroundingsContext = createContext<Surroundings>({});

export const useSurroundings = () => useContext(SurroundingsContext);

export function Surround({ children, ...own }: Surroundings & { children: ReactNode }) {
  return <SurroundingsContext value={{ ...useSurroundings(), ...own }}>{children}</SurroundingsContext>;
}
