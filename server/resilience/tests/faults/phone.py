"""Calls the API as the app does."""

from uuid import uuid4

from resilience.tests.faults.waiting import wait_until

COMMUNE = "13120"
POSITION = {"lat": -33.45678, "lng": -70.59876}


class Phone:
    def __init__(self, deployment):
        self._deployment = deployment
        self.device_id = str(uuid4())
        self.push_token = f"push-{uuid4().hex}"
        self.email = f"{uuid4().hex}@example.com"
        self.sign_in_code = None
        self.session_token = None

    def call_api(self, method, path, **options):
        headers = {"X-Device-Id": self.device_id}
        if self.session_token:
            headers["Authorization"] = f"Bearer {self.session_token}"
        return self._deployment.call_api(method, path, headers=headers, **options)

    def get_json(self, path):
        response = self.call_api("GET", path)
        response.raise_for_status()
        return response.json()

    def sign_in(self):
        self.call_api("POST", "/auth/code", json={"email": self.email}).raise_for_status()
        self.sign_in_code = self._deployment.mailbox.read_code()
        self.session_token = self.verify_code().json()["token"]
        profile = {"displayName": "Camila", "hasAcceptedRules": True}
        self.call_api("PATCH", "/me", json=profile).raise_for_status()

    def verify_code(self):
        body = {"email": self.email, "code": self.sign_in_code}
        return self.call_api("POST", "/auth/verify", json=body)

    def register_device(self):
        muted_kinds = dict.fromkeys(
            ["dailyWeather", "extremeWeather", "traffic", "followed"], False
        )
        body = {
            "commune": COMMUNE,
            **POSITION,
            "locale": "es",
            "prefs": {"quake": True, **muted_kinds},
            "platform": "android",
            "pushToken": self.push_token,
        }
        return self.call_api("PUT", f"/devices/{self.device_id}", json=body)

    def create_post(self, text, **fields):
        body = {"text": text, "commune": COMMUNE, **POSITION, **fields}
        return self.call_api("POST", "/posts", json=body)

    def list_feed_ids(self):
        return [post["id"] for post in self.get_json(f"/posts?commune={COMMUNE}")["results"]]

    def list_inbox_keys(self):
        entries = self.get_json(f"/devices/{self.device_id}/notifications")["results"]
        return [entry["eventKey"] for entry in entries]

    def wait_for_replies(self, post_id):
        return wait_until(
            lambda: self.get_json(f"/posts/{post_id}/replies")["results"], "the post has a reply"
        )
