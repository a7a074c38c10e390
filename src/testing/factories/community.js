export function buildAuthor(overrides) {
  return {
    id: "author-tomas",
    displayName: "Tomás V.",
    avatarUrl: null,
    ...overrides,
  };
}

export function buildPhoto(id = "photo-1") {
  return {
    id,
    url: `https://api.test/${id}.jpg`,
    thumbnailUrl: `https://api.test/${id}-feed.jpg`,
    width: 1600,
    height: 1200,
  };
}

export function buildPost(overrides) {
  return {
    id: "post-1",
    author: buildAuthor(),
    text: "Árbol caído en Simón Bolívar.",
    photos: [],
    place: null,
    lat: null,
    lng: null,
    createdAt: "2026-07-14T09:26:00-04:00",
    expiresAt: "2026-07-15T09:26:00-04:00",
    replyCount: 0,
    reactionCounts: { like: 0, alert: 0, thanks: 0 },
    myReaction: null,
    assistantState: null,
    assistantReply: null,
    mentionLimitResetsAt: null,
    ...overrides,
  };
}

export function buildReply(overrides) {
  return {
    id: "reply-1",
    postId: "post-1",
    author: buildAuthor({ id: "author-ines", displayName: "Inés" }),
    text: "Ya llegó el municipio.",
    createdAt: "2026-07-14T09:28:00-04:00",
    isAssistant: false,
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    ...buildAuthor(),
    followerCount: 0,
    followingCount: 0,
    isFollowing: false,
    isBlocked: false,
    ...overrides,
  };
}

export function buildPage(results, next = null) {
  return { results, next };
}
