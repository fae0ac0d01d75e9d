from tappa.core.errors import InvalidInputError


class LocationOutsideIndiaError(InvalidInputError):
    code = "location_outside_india"
