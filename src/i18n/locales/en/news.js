export default {
  tileTitle: "Headlines",
  seeAll: "See all news",
  top: "Top stories",
  latest: "Latest",
  outletCount: "In {{count}} outlets",
  missingOutlets: "No new headlines from: {{names}}.",
  empty: {
    title: "No headlines for now",
    text: "The outlets have not published any recent national news.",
  },
  article: {
    openInBrowser: "Open in browser",
    failed: "We could not open the article",
    failedText: "Check your connection, or open it in your browser.",
  },
};
