"""The CSV exports. contract/csv_export_expected.csv holds the app to the same bytes."""

import csv
import io
from collections.abc import Iterable, Mapping, Sequence

from stayline.clients.access import Client
from stayline.exports.year_record import TripRecord, YearRecord
from stayline.residency import StateDayCount

CsvRow = Sequence[str | int]

TRIP_COLUMNS = (
    "start_date",
    "end_date",
    "state",
    "city",
    "purpose",
    "income_usd",
    "notes",
    "days_in_year",
)
SUMMARY_COLUMNS = ("state", "days", "threshold", "status")
CLIENT_COLUMNS = ("client_name", "client_email", "home_state")
NO_TRIPS_SUMMARY_ROW: CsvRow = ("", 0, "", "")
# Includes the escape character itself, so that an import can always remove one leading apostrophe.
FORMULA_PREFIXES = ("=", "+", "-", "@", "'", "\t", "\r")


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def format_income(income_cents: int | None) -> str:
    if income_cents is None:
        return ""
    dollars, cents = divmod(income_cents, 100)
    return f"{dollars}.{cents:02}"


def build_trip_row(trip: TripRecord, year: int) -> CsvRow:
    return (
        trip.date_range.start_date.isoformat(),
        trip.date_range.end_date.isoformat(),
        trip.state,
        escape_formula(trip.city or ""),
        trip.purpose,
        format_income(trip.income_cents),
        escape_formula(trip.notes or ""),
        trip.date_range.clip_to_year(year).count_days(),
    )


def build_summary_row(count: StateDayCount) -> CsvRow:
    return (count.state, count.day_count, count.threshold_days, count.status)


def encode_csv(rows: Iterable[CsvRow]) -> bytes:
    output = io.StringIO(newline="")
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(rows)
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def build_trips_csv(record: YearRecord) -> bytes:
    trip_rows = [build_trip_row(trip, record.year) for trip in record.trips]
    summary_rows = [build_summary_row(count) for count in record.state_counts]
    return encode_csv([TRIP_COLUMNS, *trip_rows, (), SUMMARY_COLUMNS, *summary_rows])


def build_clients_csv(counts_by_client: Mapping[Client, list[StateDayCount]]) -> bytes:
    rows: list[CsvRow] = [CLIENT_COLUMNS + SUMMARY_COLUMNS]
    for client, counts in counts_by_client.items():
        client_fields = (
            escape_formula(client.display_name),
            escape_formula(client.email),
            client.home_state or "",
        )
        summary_rows = [build_summary_row(count) for count in counts] or [NO_TRIPS_SUMMARY_ROW]
        rows.extend((*client_fields, *summary_row) for summary_row in summary_rows)
    return encode_csv(rows)
