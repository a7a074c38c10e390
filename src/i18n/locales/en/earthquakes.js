export default {
  title: "Earthquakes",
  latest: "Latest earthquake",
  pinned: "Strong earthquake in your area",
  coastAdvice:
    "If you are on the coast and it was hard to stay standing, go to high ground without waiting for an alert.",
  whatToDo: "What to do now",
  eventTitle: "Magnitude {{magnitude}} earthquake",
  depth: "{{depth}}\u00a0km deep",
  fromYou: "{{distance}}\u00a0km from you",
  fromCity: "{{distance}}\u00a0km from {{city}}",
  filters: {
    all: "All",
    moderate: "4.0 or more",
    nearby: "Near me",
    felt: "Felt",
  },
  empty: {
    title: "No earthquakes to show",
    all: "The source hasn't reported any yet.",
    moderate: "None of the last 50 reached magnitude 4.0.",
    nearby: "None of the last 50 was within {{radius}} km.",
    felt: "None of the last 50 was reported as felt.",
    action: "Show all",
  },
  map: {
    expand: "Expand the map",
    collapse: "Back to the list",
    yourPosition: "Your location",
  },
  detail: {
    title: "Earthquake details",
    felt: "Felt by people",
    time: "Local time",
    depth: "Depth",
    magnitude: "Magnitude",
    epicenter: "Epicentre",
    directions: { north: "N", south: "S", east: "E", west: "W" },
    report: "{{agency}} report",
    credits: {
      csn: "Source: Centro Sismológico Nacional de la Universidad de Chile.",
      usgs: "Source: U.S. Geological Survey.",
    },
    revisable: "Values can be revised in the first hours.",
    shareMessage:
      "{{title}}: {{place}}. {{date}}, {{time}}, {{depth}}. Source: {{agency}} {{url}}",
  },
  notFound: {
    title: "We couldn't find this earthquake",
    text: "The link may be incomplete.",
    action: "See the latest earthquakes",
  },
};
