from typing import Annotated
from uuid import UUID

from fastapi import Query

ClientIdQuery = Annotated[
    UUID | None, Query(alias="clientId", description="Required of a professional.")
]
