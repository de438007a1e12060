from uuid import uuid4


def generate_code():
    return f"T{uuid4().hex[:10].upper()}"


def submit_line(connector, line):
    return connector.submit_bookings(uuid4(), [line])[line.local_id]
