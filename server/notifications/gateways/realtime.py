import logging

from notifications.gateways.base import PushBatch, PushGateway, SendResult
from realtime.events import Event, RealtimeUnavailableError, publish_events
from realtime.rooms import build_device_room

logger = logging.getLogger(__name__)


class RealtimePushGateway(PushGateway):
    """Reaches running apps over Socket.IO. A closed app collects its inbox in the background."""

    def register(self, token: str) -> bool:
        return False

    def send_batch(self, batch: PushBatch) -> SendResult:
        events = [
            Event(
                name="notification:new",
                data=payload.to_json(),
                rooms=[build_device_room(recipient.device_id) for recipient in recipients],
            )
            for payload, recipients in batch
        ]
        try:
            publish_events(events)
        except RealtimeUnavailableError as error:
            logger.warning("Realtime push failed. %s", error)
            return SendResult(
                failed_device_ids={item.device_id for _, recipients in batch for item in recipients}
            )
        return SendResult()
