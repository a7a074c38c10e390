from django.dispatch import Signal

# Argument: `device_id`, the X-Device-Id. Sent inside the transaction, also if it never registered.
device_data_deleted = Signal()
