import base64

from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.twofactor.totp import TOTP

CODE_LENGTH = 6
TIME_STEP_SECONDS = 30


def generate_one_time_code(secret, timestamp):
    generator = TOTP(base64.b32decode(secret), CODE_LENGTH, SHA1(), TIME_STEP_SECONDS)
    return generator.generate(timestamp).decode()
