import { useEffect, useRef, useState } from "react";

import useCommune from "~/hooks/useCommune";
import usePagedQuery from "~/hooks/usePagedQuery";
import usePosition from "~/hooks/usePosition";
import useSocketEvent from "~/hooks/useSocketEvent";
import useSocketSubscription from "~/hooks/useSocketSubscription";
import { roundPosition } from "~/lib/geo";
import { isNearby } from "~/lib/posts";
import { buildFeedOptions, refreshQueries } from "~/network/community";
import { useCurrentUser } from "~/stores/session";

/** Reads the `nearby` or `following` feed, and counts the posts announced since its last fetch. */
export default function useFeed(feed) {
  const user = useCurrentUser();
  const commune = useCommune();
  const devicePosition = usePosition();
  const position = devicePosition && roundPosition(devicePosition);
  const [announcements, setAnnouncements] = useState([]);

  const query = usePagedQuery({
    ...(feed === "nearby"
      ? buildFeedOptions({ commune: commune.code }, position)
      : buildFeedOptions({ feed })),
    enabled: feed === "nearby" || Boolean(user),
  });

  const positionKey = JSON.stringify(position);
  const fetchedPositionKey = useRef(positionKey);
  useEffect(() => {
    if (fetchedPositionKey.current !== positionKey) {
      fetchedPositionKey.current = positionKey;
      refreshQueries("/posts", { commune: commune.code });
    }
  }, [positionKey, commune.code]);

  // Announcements of the previous city do not apply to this one.
  const [announcedCommuneCode, setAnnouncedCommuneCode] = useState(
    commune.code,
  );
  if (announcedCommuneCode !== commune.code) {
    setAnnouncedCommuneCode(commune.code);
    setAnnouncements([]);
  }

  useSocketSubscription(
    "area:subscribe",
    position ?? { commune: commune.code },
  );
  useSocketEvent("post:new", (event) => {
    // The area's cells reach beyond the feed's radius.
    const isInFeed =
      event.feed === "following" || isNearby(position ?? commune, event);
    if (isInFeed && event.authorId !== user?.id) {
      setAnnouncements((events) => [...events, event]);
    }
  });
  useSocketEvent("post:removed", ({ postId }) =>
    setAnnouncements((events) =>
      events.filter((event) => event.postId !== postId),
    ),
  );

  const feedAnnouncements = announcements.filter(
    (event) => event.feed === feed,
  );

  async function refetch() {
    const result = await query.refetch();
    // Drops them even if the response lacks their posts, as with a blocked author.
    if (!result.error) {
      setAnnouncements((events) =>
        events.filter((event) => !feedAnnouncements.includes(event)),
      );
    }
    return result;
  }

  return {
    query: { ...query, refetch },
    listKey: `${feed}:${commune.code}`,
    newPostCount: feedAnnouncements.filter(
      ({ postId }) => !query.items?.some((post) => post.id === postId),
    ).length,
  };
}
