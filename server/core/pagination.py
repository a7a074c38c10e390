"""Keyset paging on `(created_at, id)`: any page costs as much as the first."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


class Cursor(NamedTuple):
    """The sort key of the last row of a page."""

    created_at: datetime
    id: UUID


@dataclass(frozen=True)
class Page:
    results: list[Any]
    next: Cursor | None


@extend_schema_field(str)
class CursorField(serializers.Field):
    def to_internal_value(self, data: str) -> Cursor:
        microseconds, _, row_id = data.partition("_")
        try:
            return Cursor(EPOCH + int(microseconds) * MICROSECOND, UUID(row_id))
        except (ValueError, OverflowError) as error:
            raise serializers.ValidationError("Expected the `next` value of a page.") from error

    def to_representation(self, value: Cursor) -> str:
        return f"{(value.created_at - EPOCH) // MICROSECOND}_{value.id.hex}"


class CursorQuerySerializer(serializers.Serializer):
    cursor = CursorField(default=None)


def select_page_rows(
    queryset: QuerySet, *, cursor: Cursor | None, page_size: int, is_descending: bool = True
) -> QuerySet:
    """Select the rows after `cursor`, plus one that tells whether another page exists."""
    ordering = ("-created_at", "-id") if is_descending else ("created_at", "id")
    if cursor and is_descending:
        queryset = queryset.filter(created_at__lte=cursor.created_at).exclude(
            created_at=cursor.created_at, id__gte=cursor.id
        )
    elif cursor:
        queryset = queryset.filter(created_at__gte=cursor.created_at).exclude(
            created_at=cursor.created_at, id__lte=cursor.id
        )
    return queryset.order_by(*ordering)[: page_size + 1]


def paginate(
    queryset: QuerySet, *, cursor: Cursor | None, page_size: int, is_descending: bool = True
) -> Page:
    """Return the page after `cursor`. The model needs `created_at` and a UUID primary key."""
    rows = list(
        select_page_rows(queryset, cursor=cursor, page_size=page_size, is_descending=is_descending)
    )
    if len(rows) <= page_size:
        return Page(results=rows, next=None)
    last_row = rows[page_size - 1]
    return Page(results=rows[:page_size], next=Cursor(last_row.created_at, last_row.id))


@cache
def build_page_serializer(item_serializer: type[serializers.Serializer]) -> Any:
    """Return the serializer class of a Page whose results are `item_serializer` rows."""
    name = item_serializer.__name__.replace("Serializer", "PageSerializer")
    fields = {"results": item_serializer(many=True), "next": CursorField(allow_null=True)}
    return type(name, (serializers.Serializer,), fields)
