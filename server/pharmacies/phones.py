import re

AREA_CODES = "3[2-5]|4[1-5]|5[123578]|6[13457]|7[1235]"
# An optional country code and trunk prefix, then a mobile, Santiago or regional number.
NUMBER_PATTERN = re.compile(rf"(?:56)?0?(9[2-9]\d{{7}}|2[23]\d{{7}}|(?:{AREA_CODES})[23]\d{{6}})")
# A field can hold a repeated prefix, two numbers, or an extension ("anexo").
SEPARATOR_PATTERN = re.compile(r"[+/,a-z]", re.IGNORECASE)


def parse_phone(text: str) -> str:
    """Return the first valid Chilean number in `text` as E.164, or an empty string."""
    for part in SEPARATOR_PATTERN.split(text):
        if match := NUMBER_PATTERN.fullmatch(re.sub(r"[^0-9]", "", part)):
            return f"+56{match[1]}"
    return ""
