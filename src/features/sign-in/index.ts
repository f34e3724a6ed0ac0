export { SignInScreen } from "./SignInScreen";
export { SetupScreen } from "./SetupScreen";
