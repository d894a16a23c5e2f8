"""Addresses the values inside nested dicts and lists. A path is a tuple of keys and indices."""

from copy import copy


def iterate_values(value, path=()):
    """Yield `(path, value)` for `value` and everything inside it."""
    yield path, value
    if isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            yield from iterate_values(child, (*path, key))


def replace_value(root, path, replacement):
    if not path:
        return replacement
    result = copy(root)
    result[path[0]] = replace_value(root[path[0]], path[1:], replacement)
    return result


def get_field_name(path):
    return next((key for key in reversed(path) if isinstance(key, str)), "")
