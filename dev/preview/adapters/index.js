import maps from "./maps";
import notifications from "./notifications";
import photos from "./photos";
import secureStore from "./secureStore";
import system from "./system";
import WebView from "./WebView";

export default { maps, notifications, photos, secureStore, system, WebView };
