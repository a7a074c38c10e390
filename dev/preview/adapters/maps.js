import MapView from "../map/MapView";
import Marker from "../map/Marker";

export default { isAvailable: true, MapView, Marker };
