import { requestApi } from "./client";
import { queryClient } from "./queryClient";

const COMMUNITY_PATHS = [
  "/posts",
  "/posts/{id}",
  "/posts/{id}/replies",
  "/users/{id}",
  "/blocks",
];
const MEMORY_ONLY = { isPersisted: false };

/** Sends a request to a route with an `{id}` parameter. */
export function requestById(method, path, id, body) {
  return requestApi(method, path, { params: { path: { id } }, body });
}

/** Returns the infinite-query options of a `{ results, next }` route. */
export function buildPagedOptions(path, key, params) {
  return {
    queryKey: [path, key],
    queryFn: ({ pageParam }) =>
      requestApi("GET", path, {
        params: { ...params, query: { ...params.query, cursor: pageParam } },
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
  };
}

/** `position` stays out of the key, so that the cached feed shows before the location is read. */
export function buildFeedOptions(filter, position) {
  return {
    ...buildPagedOptions("/posts", filter, {
      query: { ...filter, ...position },
    }),
    meta: filter.author && MEMORY_ONLY,
  };
}

export function buildRepliesOptions(id) {
  return {
    ...buildPagedOptions("/posts/{id}/replies", { id }, { path: { id } }),
    staleTime: 0,
    meta: MEMORY_ONLY,
  };
}

export function buildProfileOptions(id) {
  return {
    queryKey: ["/users/{id}", { id }],
    queryFn: () => requestById("GET", "/users/{id}", id),
    staleTime: 0,
    meta: MEMORY_ONLY,
  };
}

/** Starts from a feed's copy of the post, and writes the response back to the feeds. */
export function buildPostOptions(id) {
  return {
    queryKey: ["/posts/{id}", { id }],
    queryFn: ({ signal }) => fetchPost(id, signal),
    initialData: () => findFeedPost(id),
    staleTime: 0,
    meta: MEMORY_ONLY,
  };
}

/** Resolves with null for a post that is gone. */
async function fetchPost(id, signal) {
  try {
    const post = await requestById("GET", "/posts/{id}", id);
    if (!signal.aborted) {
      updatePost(id, () => post);
    }
    return post;
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
    removePost(id);
    return null;
  }
}

export function getPageResults(data) {
  return data?.pages.flatMap((page) => page.results);
}

function findFeedPost(id) {
  return queryClient
    .getQueriesData({ queryKey: ["/posts"] })
    .flatMap(([, data]) => getPageResults(data) ?? [])
    .find((post) => post.id === id);
}

/** Replaces each cached page's results with `updateResults(results, pageIndex, pageCount)`. */
function updatePages(queryKey, updateResults) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (data) {
      const pages = data.pages.map((page, index) => ({
        ...page,
        results: updateResults(page.results, index, data.pages.length),
      }));
      // A local edit is not a refresh: the list keeps its age and any pending refetch.
      queryClient.setQueryData(
        query.queryKey,
        { ...data, pages },
        { updatedAt: dataUpdatedAt },
      );
      if (isInvalidated) {
        query.invalidate();
      }
    }
  }
}

/** Merges `getChanges(post)` into every cached copy. Other posts keep their identity. */
export function updatePost(id, getChanges) {
  const applyChanges = (post) =>
    post?.id === id ? { ...post, ...getChanges(post) } : post;
  updatePages(["/posts"], (posts) => posts.map(applyChanges));
  queryClient.setQueryData(["/posts/{id}", { id }], applyChanges);
}

export function removePost(id) {
  updatePages(["/posts"], (posts) => posts.filter((post) => post.id !== id));
  queryClient.setQueryData(["/posts/{id}", { id }], (post) => post && null);
}

export function prependPost(filter, post) {
  updatePages(["/posts", filter], (posts, pageIndex) => [
    ...(pageIndex === 0 ? [post] : []),
    ...posts.filter(({ id }) => id !== post.id),
  ]);
}

export function appendReply(reply) {
  updatePages(
    ["/posts/{id}/replies", { id: reply.postId }],
    (replies, pageIndex, pageCount) => [
      ...replies.filter(({ id }) => id !== reply.id),
      ...(pageIndex === pageCount - 1 ? [reply] : []),
    ],
  );
}

export function removeReply(postId, replyId) {
  updatePages(["/posts/{id}/replies", { id: postId }], (replies) =>
    replies.filter(({ id }) => id !== replyId),
  );
}

export function removeAuthorContent(authorId) {
  const dropAuthor = (items) =>
    items.filter((item) => item.author?.id !== authorId);
  updatePages(["/posts"], dropAuthor);
  updatePages(["/posts/{id}/replies"], dropAuthor);
}

export async function setFollowing(id, isFollowing) {
  const method = isFollowing ? "POST" : "DELETE";
  const profile = await requestById(method, "/follows/{id}", id);
  const { queryKey } = buildProfileOptions(id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, profile);
  refreshQueries("/posts", { feed: "following" });
}

/** Refetches the queries of `path` whose key includes `key`; unobserved ones on their next use. */
export function refreshQueries(path, key = {}) {
  return queryClient.invalidateQueries({ queryKey: [path, key] });
}

/** Restarts the fetches in flight, whose responses may predate a change and would undo it. */
export function restartPostFetches() {
  const queries = queryClient.getQueryCache().findAll({
    fetchStatus: "fetching",
    predicate: ({ queryKey }) =>
      ["/posts", "/posts/{id}"].includes(queryKey[0]),
  });
  for (const { queryKey } of queries) {
    const filters = { queryKey, exact: true };
    // A refetch alone would join a first fetch instead of replacing it.
    queryClient
      .cancelQueries(filters)
      .then(() => queryClient.refetchQueries(filters));
  }
}

export function refreshCommunity() {
  return Promise.all(COMMUNITY_PATHS.map((path) => refreshQueries(path)));
}
