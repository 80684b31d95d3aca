import { registerRootComponent } from "expo";
import PhoneWindow from "./preview/PhoneWindow";
import PreviewPage from "./preview/PreviewPage";

// The page loads itself in a phone-sized iframe, so that modals and window dimensions behave as on a phone.
registerRootComponent(window.parent === window ? PreviewPage : PhoneWindow);
