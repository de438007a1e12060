from contextlib import suppress

from accounts.erp_access import open_connector
from accounts.models import UserSession
from erp.errors import ErpError
from messaging.live_updates import close_session_sockets
from stocktakes.presence import delete_presence


def end_session(session: UserSession) -> None:
    UserSession.objects.filter(id=session.id).delete()
    close_session_sockets(session.id)
    delete_presence(session)
    # An ERP that cannot be reached lets its session expire, and nobody has its token any more.
    with suppress(ErpError), open_connector(session) as connector:
        connector.end_session()
