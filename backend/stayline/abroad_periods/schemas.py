from datetime import date

from stayline.schemas import ResponseSchema


class AbroadPeriodResponse(ResponseSchema):
    id: str
    start_date: date
    end_date: date


class AbroadPeriodList(ResponseSchema):
    abroad_periods: list[AbroadPeriodResponse]
