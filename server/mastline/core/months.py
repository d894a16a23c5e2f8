from datetime import date, timedelta


def get_next_month(day: date) -> date:
    """Return the first day of the month after the one that contains `day`."""
    return (day.replace(day=1) + timedelta(days=31)).replace(day=1)


def list_months(first_day: date, last_day: date) -> list[date]:
    """Return the first day of each month from `first_day`'s to `last_day`'s."""
    months = [first_day.replace(day=1)]
    while (next_month := get_next_month(months[-1])) <= last_day:
        months.append(next_month)
    return months
