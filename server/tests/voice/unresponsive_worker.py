"""A recognizer child process that never reads its input."""

import time

time.sleep(300)
