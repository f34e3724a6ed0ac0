import type { User } from "@memorial/domain";
import { Redirect, type Href } from "expo-router";
import { useUser } from "@/state";

export function landingFor(user: User | null): Href {
  if (!user) return "/sign-in";
  if (user.role === "admin") return "/halls";
  return user.hallIds.length === 1 ? `/hall/${user.hallIds[0]}` : "/choose";
}

/** Sends a person to their first screen. */
export const Landing = () => <Redirect href={landingFor(useUser())} />;
