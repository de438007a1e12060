from core.errors import ServiceUnavailableError


class BinBusyError(ServiceUnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("bin_busy", message)


class OutcomePendingError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__(
            "outcome_pending", "A booking of this bin and item has no known outcome in the ERP yet."
        )
