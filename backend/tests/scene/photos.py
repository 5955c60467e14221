from io import BytesIO

from PIL import ExifTags, Image, ImageDraw, ImageFont

ROTATE_CLOCKWISE_ORIENTATION = 6


def draw_sign(text, size=(800, 600)):
    image = Image.new("RGB", size, "white")
    ImageDraw.Draw(image).text((80, 200), text, fill="black", font=ImageFont.load_default(90))
    return image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_sideways(image):
    """Encode as a phone held upright does: sideways pixels and an orientation tag."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION
    return encode_image(image.transpose(Image.Transpose.ROTATE_90), exif=exif)


def post_photo(client, jpeg, **parameters):
    return client.post("/describe", data=jpeg, content_type="image/jpeg", query_string=parameters)
