import asyncio

from core.request_limiter import Lane, RequestLimiter


class RecordingApplication:
    def __init__(self):
        self.active_count = 0
        self.peak_count = 0

    async def __call__(self, scope, receive, send):
        while (await receive()).get("more_body"):
            pass
        self.active_count += 1
        self.peak_count = max(self.peak_count, self.active_count)
        await asyncio.sleep(0)
        self.active_count -= 1
        await send({"type": "http.response.start", "status": 200})


def build_limiter(application):
    return RequestLimiter(
        application,
        default_lane=Lane(max_concurrency=2, max_body_bytes=10),
        lanes_by_path={"/media": Lane(max_concurrency=1, max_body_bytes=100)},
    )


async def send_request(limiter, *, path="/posts", chunks=(b"",), headers=()):
    """Return the response status."""
    remaining_chunks, sent_messages = list(chunks), []

    async def receive():
        body = remaining_chunks.pop(0)
        return {"type": "http.request", "body": body, "more_body": bool(remaining_chunks)}

    async def send(message):
        sent_messages.append(message)

    await limiter({"path": path, "headers": headers}, receive, send)
    return sent_messages[0]["status"]


def test_declared_oversized_body_is_refused_unread():
    limiter = build_limiter(RecordingApplication())

    status = asyncio.run(send_request(limiter, chunks=(), headers=[(b"content-length", b"11")]))

    assert status == 413


def test_chunked_oversized_body_is_refused():
    limiter = build_limiter(RecordingApplication())

    assert asyncio.run(send_request(limiter, chunks=[b"123456", b"123456"])) == 413


def test_route_with_its_own_lane_accepts_a_larger_body():
    limiter = build_limiter(RecordingApplication())

    assert asyncio.run(send_request(limiter, path="/media", chunks=[b"x" * 100])) == 200


def test_concurrency_is_bounded():
    application = RecordingApplication()
    limiter = build_limiter(application)

    async def send_requests():
        await asyncio.gather(*(send_request(limiter) for _ in range(10)))

    asyncio.run(send_requests())

    assert application.peak_count == 2
