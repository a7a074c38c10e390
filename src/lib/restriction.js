export const VERDICT_STYLES = {
  restricted: { tone: "critical", icon: "car-off" },
  restrictedInsideRing: { tone: "high", icon: "alert-outline" },
  possiblyRestricted: { tone: "warning", icon: "help-circle-outline" },
  unrestricted: { tone: "normal", icon: "check" },
};

export function hasEnded(day, now) {
  return day.active && now >= Date.parse(day.endsAt);
}

/** Returns the key of VERDICT_STYLES for `vehicle` on `day`, or null without a calendar. */
export function getVerdict(day, { digit, group }) {
  if (day.state === "not_published") {
    return null;
  }
  if (group === "nonCatalytic") {
    if (day.nonCatalyticDigits.includes(digit)) {
      return "restricted";
    }
    if (day.episode?.mayAddNonCatalyticDigits) {
      return "possiblyRestricted";
    }
    return day.active ? "restrictedInsideRing" : "unrestricted";
  }
  if (group === "catalytic" && day.digits.includes(digit)) {
    return "restricted";
  }
  return day.episode?.mayAddDigits ? "possiblyRestricted" : "unrestricted";
}
