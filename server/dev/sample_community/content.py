"""Invented members and posts. A member's key is the local part of their email address."""

from dataclasses import dataclass, field

from dev.sample_community import scenes

EMAIL_DOMAIN = "altiro.example"
MODERATOR_KEY = "moderator"
DISPLAY_NAMES = {
    "camila": "Camila R.",
    "tomas": "Tomás V.",
    "valentina": "Valentina Soto",
    "matias": "Matías Paillán",
    "fernanda": "Fernanda M.",
    "ignacio": "Nacho Araya",
    "rosa": "Rosa Contreras",
    "benjamin": "Benjamín T.",
    "javiera": "Javi Muñoz",
    "hector": "Héctor Fuentes",
    "ofertas": "Ofertas Ya",
    MODERATOR_KEY: "Paula Núñez",
}
FOLLOWEES = {
    "camila": ("tomas", "valentina", "fernanda", "matias"),
    "tomas": ("camila", "rosa"),
    "valentina": ("camila", "ignacio"),
    "rosa": ("camila", "hector"),
    "ignacio": ("fernanda", "camila"),
    MODERATOR_KEY: ("camila", "javiera"),
}


@dataclass(frozen=True, kw_only=True)
class SampleReply:
    author: str
    text: str
    report_reasons: tuple[str, ...] = ()


@dataclass(frozen=True, kw_only=True)
class SamplePost:
    author: str
    commune: str
    age_minutes: int
    text: str
    has_location: bool = True
    photos: tuple[scenes.Scene, ...] = ()
    reactions: dict[str, int] = field(default_factory=dict)
    replies: tuple[SampleReply, ...] = ()
    report_reasons: tuple[str, ...] = ()


POSTS = (
    SamplePost(
        author="camila",
        commune="Ñuñoa",
        age_minutes=4,
        text="Árbol caído en Simón Bolívar con Holanda. La pista derecha está bloqueada.",
        photos=(scenes.draw_fallen_tree, scenes.draw_closed_lane),
        reactions={"like": 1, "alert": 6, "thanks": 3},
        replies=(
            SampleReply(author="tomas", text="Gracias por avisar, me voy por Irarrázaval."),
            SampleReply(author="rosa", text="¿Hay cables en el suelo?"),
            SampleReply(author="camila", text="No, solo ramas. Ya llegó la municipalidad."),
        ),
    ),
    SamplePost(
        author="tomas",
        commune="Providencia",
        age_minutes=6,
        text="@altiro ¿cómo está la línea 4?",
        reactions={"like": 2, "thanks": 4},
    ),
    SamplePost(
        author="valentina",
        commune="Las Condes",
        age_minutes=38,
        text="Así se ve la cordillera después de la lluvia. Salgan a mirar antes de que se nuble.",
        photos=(scenes.draw_snowy_andes,),
        reactions={"like": 9},
        replies=(SampleReply(author="benjamin", text="¡Qué buena! Desde Maipú se ve igual."),),
    ),
    SamplePost(
        author="rosa",
        commune="Macul",
        age_minutes=75,
        text="La feria se cambió una cuadra al sur por los trabajos en la calle. Palta a $3.500.",
        photos=(scenes.draw_market_stall,),
        reactions={"like": 3, "thanks": 5},
        replies=(
            SampleReply(author="camila", text="¿Hasta qué hora están?"),
            SampleReply(author="rosa", text="Hasta las tres, más o menos."),
            SampleReply(
                author="hector",
                text="Qué dato más inútil, mejor no escribas nada.",
                report_reasons=("abuse",),
            ),
        ),
    ),
    SamplePost(
        author="benjamin",
        commune="Santiago",
        age_minutes=130,
        text="Encontré una perrita café con collar rojo en el Parque Almagro. Está bien y ya comió."
        "\n\nSi es tuya, respóndeme con su nombre.",
        reactions={"like": 4, "thanks": 2},
    ),
    SamplePost(
        author="hector",
        commune="La Florida",
        age_minutes=190,
        text="Me contaron que mañana cortan el agua en toda la comuna. Junten por si acaso.",
        has_location=False,
        report_reasons=("false_information", "false_information"),
    ),
    SamplePost(
        author="ofertas",
        commune="Santiago",
        age_minutes=240,
        text="GANA $500.000 A LA SEMANA DESDE TU CASA. Cupos limitados, escríbeme ahora!!!",
        photos=(scenes.draw_ocean_sunset,),
        report_reasons=("spam", "spam", "other"),
    ),
    SamplePost(
        author="javiera",
        commune="Recoleta",
        age_minutes=15 * 60,
        text="Volvió la luz en todo el barrio. Desde el cerro ya se ve Santiago encendido.",
        photos=(scenes.draw_city_dusk,),
        reactions={"like": 6, "thanks": 1},
    ),
    SamplePost(
        author="fernanda",
        commune="Valparaíso",
        age_minutes=22,
        text="El ascensor Reina Victoria volvió a funcionar. Casi sin fila y con esta vista.",
        photos=(scenes.draw_hillside_houses,),
        reactions={"like": 7, "thanks": 2},
        replies=(SampleReply(author="ignacio", text="Por fin, mis rodillas lo agradecen."),),
    ),
    SamplePost(
        author="ignacio",
        commune="Viña del Mar",
        age_minutes=95,
        text="Taco largo en avenida España hacia el puerto. Conviene tomar el tren.",
        reactions={"alert": 5, "thanks": 3},
    ),
    SamplePost(
        author="matias",
        commune="Temuco",
        age_minutes=50,
        text="Camino a Villarrica despejado, pero con escarcha en las curvas. Manejen con calma.",
        photos=(scenes.draw_volcano,),
        reactions={"like": 3, "alert": 2, "thanks": 4},
    ),
    SamplePost(
        author="javiera",
        commune="Concepción",
        age_minutes=65,
        text="Mi hermana avisa que el semáforo de Paicaví con Los Carrera está apagado.",
        reactions={"alert": 4},
    ),
    SamplePost(
        author="ignacio",
        commune="La Serena",
        age_minutes=16 * 60,
        text="El sábado a las 10 limpiamos la playa desde el Faro. Lleven guantes, hay bolsas.",
        photos=(scenes.draw_ocean_sunset,),
        reactions={"like": 8},
    ),
    SamplePost(
        author="hector",
        commune="Antofagasta",
        age_minutes=11 * 60,
        text="Cerraron un tramo de la costanera por marejadas. El desvío está bien señalizado.",
        reactions={"alert": 3, "thanks": 2},
    ),
)
