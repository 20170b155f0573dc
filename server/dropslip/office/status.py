from dropslip.deliveries.view import get_delivery_status
from dropslip.tasks.models import CloseReason, Stop


def get_recorded_status(stop: Stop) -> str:
    """The status that documents and exports give a stop: a moved or cancelled one is neither failed nor pending."""
    return CloseReason.MOVED if stop.close_reason == CloseReason.MOVED else get_delivery_status(stop)
