from enum import StrEnum


class BallType(StrEnum):
    TENNIS = "tennis"
    LEATHER = "leather"
    OTHER = "other"
