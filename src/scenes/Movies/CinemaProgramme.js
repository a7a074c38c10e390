import { useState } from "react";
import { useTranslation } from "react-i18next";

import { openUrl } from "~/adapters/systemActions";
import Button from "~/components/Button";
import Chip from "~/components/Chip";
import ChipRow from "~/components/ChipRow";
import useDateFormat from "~/hooks/useDateFormat";
import useNow from "~/hooks/useNow";

import CinemaSelector from "./CinemaSelector";
import MovieCard from "./MovieCard";
import { selectDays } from "./programme";

/** Shows the first of `cinemas` and its first day until the user picks others. */
export default function CinemaProgramme({ cinemas, timeZone }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const now = useNow();
  const [cinemaUrl, setCinemaUrl] = useState(null);
  const [date, setDate] = useState(null);

  const cinema = cinemas.find(({ url }) => url === cinemaUrl) ?? cinemas[0];
  const days = selectDays(cinema.listings, { now, timeZone });
  const selectedDay = days.find((day) => day.date === date) ?? days[0];

  return (
    <>
      <CinemaSelector
        cinemas={cinemas}
        cinema={cinema}
        onChange={setCinemaUrl}
      />
      <ChipRow>
        {days.map((day) => (
          <Chip
            key={day.date}
            testID="movies-day"
            label={formatDay(day.date, "weekday")}
            isSelected={day === selectedDay}
            onPress={() => setDate(day.date)}
          />
        ))}
      </ChipRow>
      {selectedDay.movies.map((listings) => (
        <MovieCard
          key={listings[0].movieId}
          listings={listings}
          timeZone={timeZone}
        />
      ))}
      <Button
        testID="movies-tickets"
        mode="outlined"
        icon="ticket-confirmation-outline"
        label={t("movies.tickets")}
        onPress={() => openUrl(cinema.url)}
      />
    </>
  );
}
