"""The sign-in email in each language."""

from typing import NamedTuple

from plusvalo.domain.languages import Language
from plusvalo.providers.email import Email


class _EmailText(NamedTuple):
    subject: str
    introduction: str
    footer: str


_TEXTS = {
    Language.SPANISH: _EmailText(
        "Tu código de acceso a Plusvalo",
        "Escribe este código en Plusvalo para entrar:",
        "Caduca en {minutes} minutos. Si no lo has pedido, ignora este mensaje.",
    ),
    Language.ENGLISH: _EmailText(
        "Your Plusvalo sign-in code",
        "Enter this code in Plusvalo to sign in:",
        "It expires in {minutes} minutes. If you did not ask for it, ignore this message.",
    ),
    Language.PORTUGUESE: _EmailText(
        "O seu código de acesso ao Plusvalo",
        "Introduza este código no Plusvalo para iniciar sessão:",
        "Expira dentro de {minutes} minutos. Se não o pediu, ignore esta mensagem.",
    ),
    Language.CATALAN: _EmailText(
        "El teu codi d'accés a Plusvalo",
        "Escriu aquest codi a Plusvalo per entrar:",
        "Caduca d'aquí a {minutes} minuts. Si no l'has demanat, ignora aquest missatge.",
    ),
    Language.GALICIAN: _EmailText(
        "O teu código de acceso a Plusvalo",
        "Escribe este código en Plusvalo para entrar:",
        "Caduca en {minutes} minutos. Se non o pediches, ignora esta mensaxe.",
    ),
    Language.BASQUE: _EmailText(
        "Plusvalon sartzeko zure kodea",
        "Idatzi kode hau Plusvalon saioa hasteko:",
        "{minutes} minutu barru iraungiko da. Zuk eskatu ez baduzu, ez egin kasurik mezu honi.",
    ),
    Language.ASTURIAN: _EmailText(
        "El to códigu d'accesu a Plusvalo",
        "Escribi esti códigu en Plusvalo pa entrar:",
        "Caduca en {minutes} minutos. Si nun lu pidisti, inora esti mensaxe.",
    ),
    Language.FRENCH: _EmailText(
        "Votre code de connexion Plusvalo",
        "Saisissez ce code dans Plusvalo pour vous connecter :",
        "Il expire dans {minutes} minutes. Si vous ne l'avez pas demandé, ignorez ce message.",
    ),
}


def build_code_email(address: str, code: str, lifetime_minutes: int, language: Language) -> Email:
    text = _TEXTS[language]
    footer = text.footer.format(minutes=lifetime_minutes)
    return Email(address, text.subject, f"{text.introduction}\n\n{code}\n\n{footer}\n")
