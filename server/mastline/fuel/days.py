"""Loads daily consumption: the sensor's stored days, completed from the levels people recorded."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, fields, replace
from datetime import date, datetime, timedelta, tzinfo
from typing import Self
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from mastline.fuel.rules.consumption import (
    DayFigures,
    KnownLevel,
    compute_recorded_days,
    merge_days,
    sum_by_day,
)

# How far outside a period its surrounding recorded levels are looked for.
MAX_LEVEL_INTERVAL = timedelta(days=120)
# Covers the offset of any time zone.
ONE_DAY = timedelta(days=1)

SELECT_SENSOR_DAYS = text(f"""
    SELECT site_id, {", ".join(field.name for field in fields(DayFigures))}
    FROM sensor_day
    WHERE site_id = ANY(CAST(:site_ids AS uuid[])) AND day BETWEEN :first_day AND :last_day
""")

SELECT_KNOWN_LEVELS = text("""
    SELECT site_id, date_part('epoch', at), level_pct * tank_capacity_l / 100, filled_l
    FROM (
        SELECT site_id, at, level_after_pct AS level_pct, tank_capacity_l, litres AS filled_l
        FROM fuel_fill WHERE validation != 'rejected'
        UNION ALL
        SELECT site_id, at, fuel_level_pct, tank_capacity_l, 0 FROM fuel_audit
        UNION ALL
        SELECT site_id, at, fuel_level_pct, site.tank_capacity_l, 0
        FROM power_reading JOIN site ON site.id = site_id
        WHERE is_replicated AND source = 'manual' AND fuel_level_pct BETWEEN 0 AND 100
            AND array_position(excluded_measures, 'fuel_level_pct') IS NULL
    ) AS level
    WHERE site_id = ANY(CAST(:site_ids AS uuid[])) AND at BETWEEN :start_at AND :end_at
        AND tank_capacity_l > 0
    ORDER BY at, filled_l DESC
""")


@dataclass(frozen=True)
class FuelHistory:
    sensor_days: list[DayFigures]
    known_levels: list[KnownLevel]

    def narrow_to_period(self, start_at: datetime, end_at: datetime) -> Self:
        """Keep the levels within a day of the period, and the nearest one on each side of those."""
        times_s = [level.at_s for level in self.known_levels]
        start_index = max(0, bisect_left(times_s, (start_at - ONE_DAY).timestamp()) - 1)
        stop_index = bisect_right(times_s, (end_at + ONE_DAY).timestamp()) + 1
        return replace(self, known_levels=self.known_levels[start_index:stop_index])

    def compute_days(self, zone: tzinfo) -> list[DayFigures]:
        return merge_days(self.sensor_days, compute_recorded_days(self.known_levels, zone))

    def compute_filled_litres(self, zone: tzinfo) -> dict[date, float]:
        """Return measured litres per day, and recorded litres where the sensor missed a part."""
        filled_l = sum_by_day(((level.at_s, level.filled_l) for level in self.known_levels), zone)
        for figures in self.sensor_days:
            if figures.filled_l > 0 or figures.coverage == 1:
                filled_l[figures.day] = figures.filled_l
        return filled_l


def load_sensor_days(
    session: Session, site_ids: Collection[UUID], first_day: date, last_day: date
) -> dict[UUID, list[DayFigures]]:
    site_days: dict[UUID, list[DayFigures]] = defaultdict(list)
    for site_id, *values in session.connection().execute(
        SELECT_SENSOR_DAYS,
        {"site_ids": list(site_ids), "first_day": first_day, "last_day": last_day},
    ):
        site_days[site_id].append(DayFigures(*values))
    return site_days


def load_fuel_histories(
    session: Session, site_ids: Collection[UUID], start_at: datetime, end_at: datetime
) -> dict[UUID, FuelHistory]:
    """Load what the days from `start_at` to `end_at` depend on; it can give other days too."""
    sensor_days = load_sensor_days(
        session, site_ids, start_at.date() - ONE_DAY, end_at.date() + ONE_DAY
    )
    known_levels: dict[UUID, list[KnownLevel]] = defaultdict(list)
    for site_id, *values in session.connection().execute(
        SELECT_KNOWN_LEVELS,
        {
            "site_ids": list(site_ids),
            "start_at": start_at - MAX_LEVEL_INTERVAL,
            "end_at": end_at + MAX_LEVEL_INTERVAL,
        },
    ):
        known_levels[site_id].append(KnownLevel(*values))
    return {
        site_id: FuelHistory(sensor_days[site_id], known_levels[site_id]) for site_id in site_ids
    }
