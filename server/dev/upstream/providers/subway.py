"""Stand-in for Metro's network status."""

from dataclasses import dataclass
from typing import Any

from django.http import HttpRequest, JsonResponse
from django.urls import path

ROUTES = {
    "L1": (
        "San Pablo, Neptuno, Pajaritos, Las Rejas, Ecuador, San Alberto Hurtado, "
        "Universidad de Santiago, Estación Central, Unión Latinoamericana, República, Los Héroes, "
        "La Moneda, Universidad de Chile, Santa Lucía, Universidad Católica, Baquedano, Salvador, "
        "Manuel Montt, Pedro de Valdivia, Los Leones, Tobalaba, El Golf, Alcántara, "
        "Escuela Militar, Manquehue, Hernando de Magallanes, Los Dominicos"
    ),
    "L2": (
        "Vespucio Norte, Zapadores, Dorsal, Einstein, Cementerios, Cerro Blanco, Patronato, "
        "Puente Cal y Canto, Santa Ana, Los Héroes, Toesca, Parque O'Higgins, Rondizzoni, "
        "Franklin, El Llano, San Miguel, Lo Vial, Departamental, Ciudad del Niño, Lo Ovalle, "
        "El Parrón, La Cisterna, El Bosque, Observatorio, Copa Lo Martínez, Hospital El Pino"
    ),
    "L3": (
        "Plaza Quilicura, Lo Cruzat, Ferrocarril, Los Libertadores, Cardenal Caro, Vivaceta, "
        "Conchalí, Plaza Chacabuco, Hospitales, Puente Cal y Canto, Plaza de Armas, "
        "Universidad de Chile, Parque Almagro, Matta, Irarrázaval, Monseñor Eyzaguirre, Ñuñoa, "
        "Chile España, Villa Frei, Plaza Egaña, Fernando Castillo Velasco"
    ),
    "L4": (
        "Tobalaba, Cristóbal Colón, Francisco Bilbao, Príncipe de Gales, Simón Bolívar, "
        "Plaza Egaña, Los Orientales, Grecia, Los Presidentes, Quilín, Las Torres, Macul, "
        "Vicuña Mackenna, Vicente Valdés, Rojas Magallanes, Trinidad, San José de la Estrella, "
        "Los Quillayes, Elisa Correa, Hospital Sótero del Río, Protectora de la Infancia, "
        "Las Mercedes, Plaza de Puente Alto"
    ),
    "L4A": "Vicuña Mackenna, Santa Julia, La Granja, Santa Rosa, San Ramón, La Cisterna",
    "L5": (
        "Plaza de Maipú, Santiago Bueras, Del Sol, Monte Tabor, Las Parcelas, Laguna Sur, "
        "Barrancas, Pudahuel, San Pablo, Lo Prado, Blanqueado, Gruta de Lourdes, Quinta Normal, "
        "Cumming, Santa Ana, Plaza de Armas, Bellas Artes, Baquedano, Parque Bustamante, "
        "Santa Isabel, Irarrázaval, Ñuble, Rodrigo de Araya, Carlos Valdovinos, Camino Agrícola, "
        "San Joaquín, Pedrero, Mirador, Bellavista de La Florida, Vicente Valdés"
    ),
    "L6": (
        "Cerrillos, Lo Valledor, Presidente Pedro Aguirre Cerda, Franklin, Bío Bío, Ñuble, "
        "Estadio Nacional, Ñuñoa, Inés de Suárez, Los Leones"
    ),
}
STATION_NAMES = {line: route.split(", ") for line, route in ROUTES.items()}
# The provider's code and label of each state.
LINE_STATES = {
    "normal": ("1", "Línea disponible"),
    "partial": ("2", "Estaciones cerradas"),
    "closed": ("3", "Servicio interrumpido"),
    "delayed": ("4", "Demoras en la frecuencia"),
    "unknown": ("9", ""),
}


@dataclass(frozen=True)
class LineCondition:
    state: str = "normal"
    message: str = ""
    closed_stations: tuple[str, ...] = ()


# By line name. The control routes fill it; any other line is normal.
line_conditions: dict[str, LineCondition] = {}


def build_station(line: str, name: str, *, is_closed: bool) -> dict[str, str]:
    other_line = next(
        (other for other, names in STATION_NAMES.items() if other != line and name in names), ""
    )
    return {
        "nombre": f"{name} {line}" if other_line else name,
        "codigo": name[:3].upper(),
        "estado": "2" if is_closed else "1",
        "combinacion": other_line.capitalize(),
        "descripcion": "Cierre temporal" if is_closed else "Estación Operativa",
        "descripcion_app": "Cerrada" if is_closed else "Habilitada",
        "mensaje": "",
    }


def build_line(line: str, condition: LineCondition) -> dict[str, Any]:
    code, label = LINE_STATES[condition.state]
    return {
        "estado": code,
        "mensaje": condition.message,
        "mensaje_app": label,
        "estaciones": [
            build_station(line, name, is_closed=name in condition.closed_stations)
            for name in STATION_NAMES[line]
        ],
    }


def build_network() -> dict[str, Any]:
    return {
        line.lower(): build_line(line, line_conditions.get(line, LineCondition()))
        for line in STATION_NAMES
    }


def serve_network(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_network())


urlpatterns = [path("metro/api/estadoRedDetalle.php", serve_network)]
