export default {
  title: "Community",
  feed: {
    nearby: "Nearby",
    following: "Following",
    compose: "Post",
    newPosts_one: "{{count}} new post",
    newPosts_other: "{{count}} new posts",
    end: "That's all for now.\nPosts last 24 hours.",
    loadMore: "Load more",
    emptyNearby: {
      title: "All quiet around here",
      text: "Nobody has posted within 25\u00a0km in the last 24 hours.",
      action: "Say what's happening",
    },
    emptyFollowing: {
      title: "Nothing new yet",
      text: "Posts from people you follow show up here. Tap a name to follow someone.",
      action: "See what's nearby",
    },
    guestFollowing: {
      title: "Follow your neighbours",
      text: "Sign in to follow people and see their posts here.",
    },
  },
  post: {
    title: "Post",
    distance: "{{kilometers}}\u00a0km away",
    veryClose: "very close",
    hoursLeft: "{{count}}\u00a0h",
    minutesLeft: "{{count}}\u00a0min",
    expiresIn: "Disappears in {{timeLeft}}",
    openHint: "Opens the post and its replies",
    profileHint: "Opens the profile",
    readMore: "Read\u00a0more",
    options: "More options",
    gone: {
      title: "This post is gone",
      text: "Posts last 24 hours, and can also be removed sooner.",
    },
  },
  reactions: { like: "Like", alert: "Heads up", thanks: "Thanks" },
  assistant: {
    name: "Altiro",
    badge: "Assistant",
    pending: "Altiro's answer is on its way…",
    limit:
      "You've used today's 20 mentions, so Altiro won't answer this post. They reset on {{resetTime}}.",
  },
  replies: {
    title: "Replies",
    count_one: "{{count}} reply",
    count_other: "{{count}} replies",
    empty: "No replies yet.",
    label: "Your reply",
    placeholder: "Write a reply…",
    send: "Send reply",
    offline: "You need a connection to reply",
    signIn: "Sign in to reply",
  },
  compose: {
    title: "New post",
    label: "Your post",
    placeholder: "What's happening near you?",
    audience: "Visible for 24 hours, within 25\u00a0km",
    submit: "Post",
    published: "Posted. It will be visible for 24 hours.",
    publishedElsewhere: "Posted in {{place}}, outside the area you're viewing.",
    alreadyPublished:
      "It was already posted, without your latest changes. We kept them as a draft.",
    discard: "Discard draft",
    discardTitle: "Discard the draft?",
    discardText: "The text and photos you added will be deleted.",
    blank: "Write something to post.",
    tooLong_one: "That's {{count}} character too many.",
    tooLong_other: "That's {{count}} characters too many.",
    mention: "Ask @altiro",
    mentionHint: "Altiro will reply to your post with public data.",
    location: "Add my location",
    locationOff: "Shares your area, to about 1 km",
    locationOn: "{{place}} · rounded to 1\u00a0km",
    locating: "Finding your location…",
    locationFailures: {
      denied:
        "We can't add your location without permission. You can still post.",
      blocked:
        "To add your location, turn it on for Altiro in settings. You can also post without it.",
      servicesOff:
        "Your phone's location is off. Turn it on, or post without it.",
      unavailable:
        "We couldn't get your location. Try again, or post without it.",
      outsideChile:
        "You seem to be outside Chile. You can post without a location.",
      offline: "We need a connection to tell which commune you're in.",
    },
    offline: "You need a connection to post. Your draft is saved.",
    notEmergency:
      "No authority reads this feed. In an emergency call 131 (ambulance), 132 (fire) or 133 (police).",
  },
  photos: {
    camera: "Camera",
    library: "Gallery",
    shutter: "Take photo",
    flip: "Switch camera",
    cameraFailed: "We couldn't use the camera. Try the gallery.",
    overLimit_one: "There was room for 1 more photo. We added the first.",
    overLimit_other:
      "There was room for {{count}} photos. We added the first ones.",
    position: "Photo {{number}} of {{total}}",
    full: "You've reached the maximum of 4 photos.",
    remove: "Remove photo {{number}}",
    uploading: "Uploading photo {{number}}",
    retry: "Photo {{number}} wasn't uploaded. Retry",
    previous: "Previous photo",
    next: "Next photo",
    loadFailed: "We couldn't load this photo.",
    denied: {
      camera:
        "To take a photo, Altiro needs access to your camera. You can turn it on in settings.",
      library:
        "To choose a photo, Altiro needs access to your gallery. You can turn it on in settings.",
    },
  },
  profile: {
    title: "Profile",
    followers_one: "follower",
    followers_other: "followers",
    following: "following",
    follow: "Follow",
    isFollowing: "Following",
    unfollowHint: "Unfollow",
    posts: "Last 24 hours",
    emptyTitle: "No posts",
    emptyText: "There are no posts from the last 24 hours.",
    goneTitle: "This profile isn't available",
    goneText: "The account may have been deleted.",
  },
  report: {
    action: "Report",
    title: "What's the problem?",
    text: "A moderator will review it. Nobody else will know it was you.",
    submit: "Send report",
    sent: "Thanks. A moderator will review it.",
    reasons: {
      spam: "Spam or advertising",
      abuse: "Insults, harassment or hate",
      false_information: "False information",
      personal_data: "Exposes personal data",
      other: "Another reason",
    },
  },
  block: {
    action: "Block",
    actionWithName: "Block {{name}}",
    title: "Block {{name}}?",
    text: "You'll stop following each other and seeing each other's posts and replies. You can undo this in Account.",
    done: "You blocked {{name}}",
    undo: "Unblock",
    undoWithName: "Unblock {{name}}",
    undone: "You unblocked {{name}}",
    blockedTitle: "You blocked this person",
    blockedText: "You don't see their posts, and they don't see yours.",
  },
  remove: {
    action: "Delete",
    post: {
      title: "Delete the post?",
      text: "It will be deleted with its photos and replies. This can't be undone.",
      done: "Post deleted.",
    },
    reply: {
      title: "Delete the reply?",
      text: "Nobody will be able to see it. This can't be undone.",
      done: "Reply deleted.",
    },
  },
  errors: {
    photo_unreadable: "We couldn't read that photo. Try another one.",
    post_limit:
      "You've reached the limit of 10 posts an hour. You can post again at {{resetClockTime}}.",
    reply_limit:
      "You've reached the limit of 60 replies an hour. You can reply again at {{resetClockTime}}.",
    report_limit:
      "You've reached the limit of 20 reports an hour. You can report again at {{resetClockTime}}.",
    reaction_limit:
      "You've reached the limit of 300 reactions an hour. You can react again at {{resetClockTime}}.",
    follow_limit:
      "You've reached the limit of 100 follows an hour. You can follow more people at {{resetClockTime}}.",
    id_conflict:
      "This draft was already sent. Send it again if you want to repeat it.",
    not_author: "Only its author can delete this.",
    user_blocked: "Unblock this person to follow them.",
  },
};
