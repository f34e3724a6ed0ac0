import processBackgroundImage from "react-native/Libraries/StyleSheet/processBackgroundImage";
import processBoxShadow from "react-native/Libraries/StyleSheet/processBoxShadow";
import { fills, shadow } from "./tokens";

// A phone draws nothing, and says nothing, where it can't parse what a browser can.
it.each(Object.entries(fills))("a phone reads every layer of the %s fill", (_name, fill) => {
  const css = fill.experimental_backgroundImage;
  expect(processBackgroundImage(css)).toHaveLength(css.match(/-gradient\(/g).length);
});

it.each(Object.entries(shadow))("a phone reads the %s shadow", (_name, { boxShadow }) => {
  expect(processBoxShadow(boxShadow)).toHaveLength(1);
});
