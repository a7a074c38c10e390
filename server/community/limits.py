from core.rate_limits import RateLimit

POST_LIMIT = RateLimit("post_limit", 10)
REPLY_LIMIT = RateLimit("reply_limit", 60)
REACTION_LIMIT = RateLimit("reaction_limit", 300)
FOLLOW_LIMIT = RateLimit("follow_limit", 100)
