import common from "./common";
import condolences from "./condolences";
import deliveries from "./deliveries";
import halls from "./halls";
import monitor from "./monitor";
import notice from "./notice";
import recipients from "./recipients";
import sales from "./sales";
import sending from "./sending";
import settings from "./settings";
import signIn from "./sign-in";
import thanks from "./thanks";
import video from "./video";

export default {
  common,
  condolences,
  deliveries,
  halls,
  monitor,
  notice,
  recipients,
  sales,
  sending,
  settings,
  "sign-in": signIn,
  thanks,
  video,
};
