"""SQLModel tables. Importing the package registers all of them, so foreign keys resolve."""

from mastline.models import (  # noqa: F401
    accounts,
    alarms,
    assets,
    changes,
    erp,
    fuel,
    jobs,
    notifications,
    photos,
    readings,
    sites,
    tasks,
    tickets,
)
