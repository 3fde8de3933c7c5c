from enum import StrEnum


class Language(StrEnum):
    SPANISH = "es"
    ENGLISH = "en"
    PORTUGUESE = "pt"
    CATALAN = "ca"
    GALICIAN = "gl"
    BASQUE = "eu"
    ASTURIAN = "ast"
    FRENCH = "fr"
