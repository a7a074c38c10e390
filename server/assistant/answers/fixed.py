"""The answers that use no data."""

from django.utils.translation import gettext as _

from assistant.answers.base import Link, Question, Section
from assistant.understanding.emergencies import EmergencyKind, find_emergency_kinds
from assistant.understanding.features import find_word_classes

TSUNAMI_LINKS = [
    Link("SENAPRED", "https://senapred.cl/alertas/"),
    Link("SHOA", "https://www.snamchile.cl/"),
]
GREETING_PATTERN = (
    r"^(hola|wena|buen[oa]s( \w+)?|hello|hi|hey|ayuda|help|que (puedes|sabes) hacer|quien eres"
    r"|what can you do|who are you)$"
)
QUAKE_WORDS = r"temblar\w*|temblor\w*|sismos?|\w*terremotos?|\w*quakes?"
PREDICTION_WORDS = r"va a|habra|viene|proximo|temblara|predec\w+|predic\w+|will|next|coming"


def answer_emergency(question: Question) -> Section:
    kinds = find_emergency_kinds(question.raw_text)
    sentences = [_("In an emergency, call now: 131 ambulance, 132 fire, 133 police.")]
    links = [
        Link(_("131 Ambulance"), "tel:131"),
        Link(_("132 Fire"), "tel:132"),
        Link(_("133 Police"), "tel:133"),
    ]
    helpline = Link(_("*4141 Suicide prevention"), "tel:*4141")
    if EmergencyKind.SELF_HARM in kinds:
        support = _("Call *4141, free and open 24 hours: you do not have to face this alone.")
        return Section([support, *sentences], links=[helpline, *links])

    if EmergencyKind.TSUNAMI in kinds:
        sentences += [
            _(
                "I have no tsunami information: if the shaking made it hard to stand, leave the "
                "coast for high ground without waiting for an alert."
            ),
            _("Official alerts: %(urls)s") % {"urls": " ".join(link.url for link in TSUNAMI_LINKS)},
        ]
        return Section(sentences, links=links + TSUNAMI_LINKS)

    if not kinds:
        # Only the classifier caught it, so it can be an indirect mention of self-harm.
        sentences.append(_("If you are thinking of hurting yourself, call *4141."))
        links.append(helpline)
    return Section([*sentences, _("I cannot call or send help.")], links=links)


def answer_unsupported(question: Question) -> Section:
    offer = _(
        "Ask me about earthquakes, weather, fuel, the Metro, driving restrictions, traffic, "
        "on-duty pharmacies, movies, the UF, dollar and UTM, or the news."
    )
    if not question.text or question.has_words(GREETING_PATTERN):
        opening = _("Hi, I am Altiro.")
    elif question.has_words(QUAKE_WORDS) and question.has_words(PREDICTION_WORDS):
        opening = _("I cannot answer that: nobody can predict earthquakes.")
    elif {"medicine", "symptom"} & set(find_word_classes(question.text)):
        opening = _("I cannot give medical advice; Salud Responde can, at 600 360 7777.")
    else:
        opening = _("I cannot answer that with the data I have.")
    # An emergency that the assistant did not recognize also ends here.
    return Section([opening, offer, _("In an emergency, call 131, 132 or 133.")])
