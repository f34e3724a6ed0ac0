import { useFonts } from "expo-font";
import regular from "../../assets/fonts/PretendardJP-Regular.otf";
import semiBold from "../../assets/fonts/PretendardJP-SemiBold.otf";

/** False until the bundled fonts have loaded, or failed to. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({ "PretendardJP-Regular": regular, "PretendardJP-SemiBold": semiBold });
  return loaded || error !== null;
}
