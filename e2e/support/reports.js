const { createMember } = require("./members");

/** Files one report per entry of `reasons`, each by a new member. */
async function fileReports(target, reasons) {
  for (const reason of reasons) {
    const reporter = await createMember();
    await reporter.callApi("POST", "/reports", { ...target, reason });
  }
}

/** Dismisses every open report through the API. */
async function dismissAllReports(moderator) {
  const { results } = await moderator.callApi("GET", "/moderation/reports");
  for (const { id } of results) {
    await moderator.callApi("POST", `/moderation/reports/${id}/dismiss`);
  }
}

module.exports = { dismissAllReports, fileReports };
