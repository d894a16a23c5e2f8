"""Applies a device's queued mutations, each exactly once."""

import logging
from typing import Any

from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from mastline.changes.actor import Actor
from mastline.changes.context import begin_user_write
from mastline.changes.mutations import Mutation
from mastline.core.errors import ApiError, InternalError, convert_validation_errors
from mastline.models.changes import AppliedMutation
from mastline.sync.registry import MUTATION_HANDLERS
from mastline.sync.schemas import MutationResult, SyncMutation, SyncRequest

logger = logging.getLogger(__name__)

INSERT_APPLIED_MUTATION = (
    insert(AppliedMutation).on_conflict_do_nothing().returning(col(AppliedMutation.id))
)


def apply_mutations(session: Session, actor: Actor, request: SyncRequest) -> list[MutationResult]:
    results = []
    for item in request.mutations:
        error = _try_mutation(session, actor, request, item)
        results.append(
            MutationResult(
                id=_get_item_id(item),
                status_code=error.status_code if error else 200,
                error=error.body if error else None,
            )
        )
        # Later mutations may depend on one that will succeed on a retry.
        if error is not None and error.status_code >= 500:
            break
    return results


def _try_mutation(
    session: Session, actor: Actor, request: SyncRequest, item: object
) -> ApiError | None:
    try:
        mutation: Mutation = SyncMutation.model_validate(item).root
    except ValidationError as error:
        return convert_validation_errors(error.errors())
    try:
        _apply_mutation(session, actor, request, mutation)
    except ApiError as error:
        session.rollback()
        return error
    except Exception:
        logger.exception("mutation_id=%s (%s) failed", mutation.id, type(mutation).__name__)
        session.rollback()
        return InternalError()
    return None


def _apply_mutation(
    session: Session, actor: Actor, request: SyncRequest, mutation: Mutation
) -> None:
    context = begin_user_write(session, actor)
    # Rows cached by the previous mutation may have changed since its locks were released.
    session.expunge_all()
    # A concurrent replay waits here on the primary key until the first attempt ends.
    inserted_id = session.connection().scalar(
        INSERT_APPLIED_MUTATION,
        {
            "user_id": actor.id,
            "id": mutation.id,
            "device_id": request.device_id,
            "app_version": request.app_version,
            "applied_at": context.now,
        },
    )
    if inserted_id is not None:
        MUTATION_HANDLERS[type(mutation)](context, mutation)
    context.commit()


def _get_item_id(item: Any) -> str:  # noqa: ANN401
    item_id = item.get("id") if isinstance(item, dict) else None
    return item_id if isinstance(item_id, str) and item_id.isprintable() else ""
