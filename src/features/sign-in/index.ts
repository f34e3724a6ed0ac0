export { CodeEntry } from "./CodeEntry";
export { SignInScreen } from "./SignInScreen";
