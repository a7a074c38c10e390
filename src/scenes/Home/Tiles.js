import DailySummaryTile, { selectPreviewStories } from "./DailySummaryTile";
import Disclaimer from "./Disclaimer";
import EarthquakeTile from "./EarthquakeTile";
import IndicatorsTile from "./IndicatorsTile";
import MoviesTile from "./MoviesTile";
import NewsTile from "./NewsTile";
import NotificationInvite from "./NotificationInvite";
import PharmacyTile from "./PharmacyTile";
import PinnedEarthquake from "./PinnedEarthquake";
import RestrictionAlert from "./RestrictionAlert";
import SubwayTile from "./SubwayTile";
import WeatherAlerts from "./WeatherAlerts";
import WeatherTile from "./WeatherTile";

export default function Tiles({ home }) {
  return (
    <>
      <PinnedEarthquake response={home.earthquakes} />
      <WeatherAlerts response={home.weather} />
      <RestrictionAlert />
      <WeatherTile response={home.weather} />
      <EarthquakeTile response={home.earthquakes} />
      <NotificationInvite />
      {home.subway && <SubwayTile response={home.subway} />}
      <IndicatorsTile response={home.indicators} />
      <DailySummaryTile response={home.dailySummary} />
      <PharmacyTile />
      <NewsTile
        response={home.news}
        shownStories={selectPreviewStories(home.dailySummary.data)}
      />
      <MoviesTile response={home.movies} />
      <Disclaimer />
    </>
  );
}
