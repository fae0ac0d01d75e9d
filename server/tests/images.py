from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def create_image_file(size=(300, 200), image_format="JPEG", **save_options):
    return encode_image(Image.new("RGB", size, "green"), image_format, **save_options)
