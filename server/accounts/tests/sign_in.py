import re

from django.core import mail
from rest_framework.test import APIClient

EMAIL = "camila@example.com"


def request_code(email=EMAIL, **options):
    return APIClient().post("/auth/code", {"email": email}, **options)


def receive_code(email=EMAIL):
    request_code(email)
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(code, email=EMAIL, **options):
    return APIClient().post("/auth/verify", {"email": email, "code": code}, **options)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def get_error(response):
    return response.status_code, response.json()["code"]
