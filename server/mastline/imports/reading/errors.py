"""Errors whose message is written for the person who made the file."""


class UnreadableFileError(Exception):
    """No row of the file can be imported."""


class FileTooLargeError(UnreadableFileError):
    """The file exceeds a size or row limit."""


class InvalidValueError(Exception):
    """One row is refused; the other rows are unaffected."""
