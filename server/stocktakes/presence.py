"""Records the bin that a session has open, and announces each change."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import UserSession
from inventory.models import Bin
from messaging.live_updates import announce_status_change
from stocktakes.models import BinPresence

# Must exceed twice RENEWAL_INTERVAL_MS in src/store/binStatus/presenceSagas.js.
PRESENCE_LIFETIME = timedelta(seconds=150)


@transaction.atomic
def save_presence(session: UserSession, stock_bin: Bin) -> None:
    _announce_open_bin(session)
    BinPresence.objects.update_or_create(
        session=session,
        defaults={"bin": stock_bin, "expires_at": timezone.now() + PRESENCE_LIFETIME},
    )
    announce_status_change(stock_bin)


@transaction.atomic
def delete_presence(session: UserSession) -> None:
    _announce_open_bin(session)
    BinPresence.objects.filter(session=session).delete()


def _announce_open_bin(session: UserSession) -> None:
    for stock_bin in Bin.objects.filter(presences__session=session):
        announce_status_change(stock_bin)
