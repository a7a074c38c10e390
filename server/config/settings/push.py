from config.settings.environment import env

# The base URL of a gorush relay. It has no authentication, so keep it on a private network.
PUSH_RELAY_URL = env.str("PUSH_RELAY_URL", default="").rstrip("/")
PUSH_RELAY_TIMEOUT_SECONDS = env.float("PUSH_RELAY_TIMEOUT_SECONDS", default=10)

if PUSH_RELAY_URL:
    PUSH_GATEWAY = "notifications.gateways.relay.RelayPushGateway"
    PUSH_IOS_BUNDLE_ID = env.str("PUSH_IOS_BUNDLE_ID")
else:
    PUSH_GATEWAY = "notifications.gateways.realtime.RealtimePushGateway"
    PUSH_IOS_BUNDLE_ID = ""
