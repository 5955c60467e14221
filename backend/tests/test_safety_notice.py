import re

import pytest

from waychime.domain.languages import LANGUAGES
from waychime.domain.locales import LOCALES


def test_notice_names_what_the_app_does_not_replace(client):
    page = client.get("/safety-notice").text

    assert "does not replace a cane, a guide dog, other people&#39;s help or mobility" in page


@pytest.mark.parametrize("language", LANGUAGES)
def test_notice_is_complete_in_each_language(client, language):
    page = client.get(f"/safety-notice?language={language}").text

    assert f'lang="{language}" dir="{"rtl" if language == "ar" else "ltr"}"' in page
    assert f"<h1>{LOCALES[language].safety_notice['title']}</h1>" in page
    assert page.count("<h2>") == 4


def test_notice_loads_its_assets_from_this_server(client):
    page_urls = re.findall(r'(?:src|href)="([^"]+)"', client.get("/safety-notice").text)
    font_urls = re.findall(r"url\('([^']+)'\)", client.get("/static/safety_notice.css").text)

    urls = [*page_urls, *(f"/static/{url}" for url in font_urls)]
    assert [client.head(url).status_code for url in urls] == [200] * 5


@pytest.mark.parametrize("language", LANGUAGES)
def test_each_language_has_phrases_for_the_same_categories(language):
    assert LOCALES[language].category_phrases.keys() == LOCALES["en"].category_phrases.keys()
