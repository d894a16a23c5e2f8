from datetime import datetime

from sqlmodel import Field

from mastline.models.base import Table


class JobRun(Table, table=True):
    """The latest run of a background job, on any server process."""

    __tablename__ = "job_run"

    name: str = Field(primary_key=True)
    started_at: datetime
    is_successful: bool
