from dataclasses import dataclass
from uuid import UUID

from mastline.core.errors import ForbiddenError
from mastline.models.accounts import Role


@dataclass(frozen=True)
class Actor:
    """The signed-in user of a request."""

    id: UUID
    org_id: UUID
    auth_session_id: UUID
    name: str
    role: Role
    is_admin: bool
    region_ids: list[UUID]

    @property
    def is_supervisor(self) -> bool:
        return self.role == "supervisor"

    def manages_region(self, region_id: UUID) -> bool:
        """`region_id` must belong to the actor's organisation."""
        return self.is_supervisor and (self.is_admin or region_id in self.region_ids)

    def require_supervisor(self) -> None:
        if not self.is_supervisor:
            raise ForbiddenError(
                "supervisor_required",
                "Only a supervisor can do this",
                f"user_id={self.id} has role={self.role!r}",
            )

    def require_admin(self) -> None:
        if not self.is_admin:
            raise ForbiddenError(
                "admin_required",
                "Only an administrator can do this",
                f"user_id={self.id} has is_admin=False",
            )
