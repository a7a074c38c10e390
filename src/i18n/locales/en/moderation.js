export default {
  title: "Moderation",
  role: "Moderator",
  hint: "Review what the community reported",
  post: "Post",
  reply: "Reply",
  inReplyTo: "In reply to",
  reportCount_one: "{{count}} report",
  reportCount_other: "{{count}} reports",
  autoHidden: "Hidden until you review it",
  empty: {
    title: "Nothing to review",
    text: "New reports will appear here.",
    action: "Refresh",
  },
  forbidden: {
    title: "For moderators only",
    text: "To tell us about a post, use Report in its menu.",
  },
  alreadyDecided: "This report was already resolved.",
  dismiss: {
    action: "Dismiss",
    done: "Report dismissed. The content is visible.",
  },
  hide: {
    action: "Hide",
    title: "Hide this content?",
    text: "No one will be able to see it, and its photos will be deleted. This can't be undone.",
    done: "Content hidden.",
  },
  suspend: {
    action: "Suspend author",
    title: "Suspend {{name}}?",
    text: "They'll be signed out and unable to sign in again, and everything they posted will be hidden.",
    done: "You suspended {{name}}",
  },
  errors: {
    cannot_suspend: "A moderator can't be suspended.",
  },
};
