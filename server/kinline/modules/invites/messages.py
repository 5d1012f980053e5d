from kinline.emails import render_email
from kinline.gateways.mail import Email
from kinline.localization import LocalizedText
from kinline.modules.accounts.service import find_account
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import Membership, Role

SUBJECTS = {
    Role.COMANAGER: LocalizedText(
        en="{inviter} invited you to help with {senior}'s phone",
        pt="{inviter} enviou-lhe um convite para ajudar com o telemóvel de {senior}",
    ),
    Role.CONTACT: LocalizedText(
        en="{inviter} invited you to video call {senior}",
        pt="{inviter} enviou-lhe um convite para fazer videochamadas com {senior}",
    ),
}
INSTRUCTIONS = LocalizedText(
    en="Open the Kinline app, sign in or create an account with {email}, and tap Accept invite.",
    pt="Abra o Kinline, inicie sessão ou crie uma conta com {email} e toque em Aceitar convite.",
)
EXPIRY_NOTICE = LocalizedText(
    en="The invite lasts 7 days. If you don't know {inviter}, ignore this e-mail.",
    pt="O convite é válido durante 7 dias. Se não conhece {inviter}, ignore este e-mail.",
)


def render_invite_email(access: PhoneAccess, invite: Membership) -> Email:
    language = (find_account(invite.invite_email) or access.account).language
    params = {
        "inviter": access.account.display_name,
        "senior": access.phone.senior_name,
        "email": invite.invite_email,
    }
    return render_email(
        to=invite.invite_email,
        language=language,
        subject=SUBJECTS[invite.role].format(language, **params),
        paragraphs=[text.format(language, **params) for text in (INSTRUCTIONS, EXPIRY_NOTICE)],
    )
