from werkzeug.routing import BaseConverter


class IdentifierConverter(BaseConverter):
    """Matches a platform id in a path, as `<identifier:name>`. PostgreSQL text excludes NUL."""

    regex = r"[^/\x00]{1,200}"
    part_isolating = True
