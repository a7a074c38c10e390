export default {
  tileTitle: "Headlines",
  tileCaption: "In Spanish",
  seeAll: "See all news",
  top: "Top stories",
  latest: "Latest",
  outletCount: "In {{count}} outlets",
  empty: {
    title: "No headlines for now",
    text: "The outlets haven't published any recent national news.",
  },
  article: {
    openInBrowser: "Open in browser",
    failed: "We couldn't open the article",
    failedText: "Check your connection, or open it in your browser.",
  },
};
