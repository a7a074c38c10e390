import { getDistanceMeters } from "./geo";

export const MAX_POST_LENGTH = 500;
export const MAX_REPLY_LENGTH = 300;
export const MAX_PHOTO_COUNT = 4;

const ASSISTANT_HANDLE = "@altiro";
const NEARBY_RADIUS_METERS = 25_000;
const MAX_DISPLAYED_COUNT = 999;
const EXCERPT_LENGTH = 280;
const EXCERPT_LINE_COUNT = 6;
// The first group rules out an email address, and the lookahead a longer name or a domain.
const MENTION_PATTERN = /(^|[^\p{L}\p{N}_@])(@altiro)(?!\.?[\p{L}\p{N}_])/iu;
const PARTIAL_MENTION_PATTERN = /(^|\s)(@[a-z]{0,5})$/i;

/** Returns `text` as the server stores it. */
export function normalizeText(text) {
  return text.replace(/\r\n?/g, "\n").trim();
}

/** Counts code points, as the server does: `length` counts most emoji twice. */
export function countCharacters(text) {
  return [...normalizeText(text)].length;
}

/** Returns the start of a long `text`, cut between words, or else `text` itself. */
export function getExcerpt(text) {
  const lines = text.split("\n").slice(0, EXCERPT_LINE_COUNT).join("\n");
  const characters = [...lines];
  if (characters.length <= EXCERPT_LENGTH) {
    return lines.trimEnd();
  }
  return characters
    .slice(0, EXCERPT_LENGTH)
    .join("")
    .replace(/[\s.,;:]*\s\S{0,30}$/, "");
}

/** Returns `text` in parts. Those at odd indexes are mentions of the assistant. */
export function splitMentions(text) {
  const match = MENTION_PATTERN.exec(text);
  if (!match) {
    return [text];
  }
  const [matchedText, prefix, mention] = match;
  return [
    text.slice(0, match.index) + prefix,
    mention,
    ...splitMentions(text.slice(match.index + matchedText.length)),
  ];
}

export function hasMention(text) {
  return MENTION_PATTERN.test(text);
}

/** Completes a partly typed handle at the end of `text`, or else puts the handle first. */
export function insertMention(text) {
  const partialHandle = PARTIAL_MENTION_PATTERN.exec(text)?.[2];
  return partialHandle &&
    ASSISTANT_HANDLE.startsWith(partialHandle.toLowerCase())
    ? `${text.slice(0, -partialHandle.length)}${ASSISTANT_HANDLE} `
    : `${ASSISTANT_HANDLE} ${text}`;
}

export function formatCount(count) {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : `${count}`;
}

export function isExpired(post, now) {
  return Date.parse(post.expiresAt) <= now;
}

export function isNearby(origin, destination) {
  return getDistanceMeters(origin, destination) <= NEARBY_RADIUS_METERS;
}

/** Returns the reaction fields of `post` after the viewer's reaction becomes `kind`, or null. */
export function applyReaction({ reactionCounts, myReaction }, kind) {
  const counts = { ...reactionCounts };
  if (myReaction) {
    counts[myReaction] -= 1;
  }
  if (kind) {
    counts[kind] += 1;
  }
  return { reactionCounts: counts, myReaction: kind };
}
