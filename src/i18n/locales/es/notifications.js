export default {
  kinds: {
    quake: { title: "Sismos", hint: "Según la magnitud que elijas" },
    dailyWeather: { title: "Clima del día", hint: "Cada mañana a las 07:30" },
    extremeWeather: {
      title: "Clima extremo",
      hint: "Tormentas, lluvia, viento, frío y calor",
    },
    traffic: {
      title: "Tránsito en Santiago",
      hint: "Metro y calles, hasta 3 por hora",
      elsewhereHint: "Solo cuando tu ciudad está en Santiago",
    },
    followed: {
      title: "Personas que sigues",
      hint: "Cuando publican algo nuevo",
      guestHint: "Para cuando inicies sesión y sigas a alguien",
    },
  },
  permission: {
    title: "Las notificaciones están desactivadas",
    denied:
      "Altiro necesita tu permiso para avisarte. Mientras tanto, los avisos solo se ven dentro de la app.",
    blocked:
      "Permítelas en los ajustes del teléfono. Mientras tanto, los avisos solo se ven dentro de la app.",
    allow: "Permitir notificaciones",
  },
  settings: {
    title: "Notificaciones",
    weather: "Clima",
    city: "Tu ciudad",
    minMagnitude: "Magnitud mínima",
    radius: "Distancia desde {{city}}",
    radiusKm: "{{radiusKm}} km",
    anyDistance: "Todas",
    unsent:
      "Guardamos tus cambios en el teléfono. Se aplicarán apenas podamos enviarlos.",
    delayTitle: "Con la app cerrada pueden tardar",
    delay:
      "Con Altiro abierta llegan al instante. Si está cerrada, tu teléfono los busca cada 15 minutos o más, y puede que solo los veas al abrirla.",
    unofficial:
      "Altiro informa de un sismo después de que ocurre. No reemplaza la alerta oficial (SAE) ni informa sobre tsunamis.",
  },
  invite: {
    title: "¿Te avisamos si tiembla?",
    text: "También del clima de cada mañana y del clima extremo. Tú eliges qué avisos recibir.",
    accept: "Activar avisos",
    dismiss: "Ahora no",
  },
  inbox: {
    title: "Avisos",
    settings: "Elegir mis avisos",
    unread: "Nuevo",
    unreadCount_one: "Avisos, {{count}} nuevo",
    unreadCount_other: "Avisos, {{count}} nuevos",
    emptyTitle: "No tienes avisos",
    emptyText:
      "Aquí verás los sismos, el clima y lo demás que elijas recibir, aunque no alcances a ver la notificación.",
    retention: "Guardamos tus avisos por 7 días.",
  },
  deviceData: {
    action: "Eliminar mis datos",
    hint: "Lo que guardamos de este teléfono",
    title: "¿Eliminar los datos de este teléfono?",
    text: "Borraremos de nuestro servidor tu ciudad, tus preferencias, tus avisos y tus preguntas al asistente. Dejarás de recibir notificaciones hasta que vuelvas a activarlas.",
    done: "Eliminamos los datos de este teléfono.",
  },
};
