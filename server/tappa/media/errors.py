from tappa.core.errors import InvalidInputError


class InvalidImageError(InvalidInputError):
    code = "invalid_image"
    field = "file"


class ImageTooLargeError(InvalidInputError):
    code = "image_too_large"
    field = "file"
