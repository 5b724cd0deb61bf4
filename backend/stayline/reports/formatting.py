from datetime import date, datetime

from stayline.exports.year_record import DateRange


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_money(amount_cents: int) -> str:
    dollars, cents = divmod(amount_cents, 100)
    return f"${dollars:,}.{cents:02}"


def format_month_day(value: date) -> str:
    return f"{value:%b} {value.day}"


def format_date(value: date) -> str:
    return f"{format_month_day(value)}, {value.year}"


def format_date_range(date_range: DateRange) -> str:
    start_date, end_date = date_range
    if start_date == end_date:
        return format_date(start_date)
    format_start = format_month_day if start_date.year == end_date.year else format_date
    return f"{format_start(start_date)} \N{EN DASH} {format_date(end_date)}"


def format_time(value: datetime) -> str:
    return f"{value:%I:%M %p %Z}".removeprefix("0")
