class OdooError(Exception):
    """An exception as Odoo's JSON-RPC routes report it. `name` is its qualified class name."""

    def __init__(self, name, message):
        super().__init__(message)
        self.name = name if "." in name else f"odoo.exceptions.{name}"
