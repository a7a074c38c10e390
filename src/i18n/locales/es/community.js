export default {
  title: "Comunidad",
  feed: {
    nearby: "Cerca",
    following: "Siguiendo",
    compose: "Publicar",
    newPosts_one: "{{count}} publicación nueva",
    newPosts_other: "{{count}} publicaciones nuevas",
    end: "Eso es todo por ahora.\nLas publicaciones duran 24 horas.",
    loadMore: "Cargar más",
    emptyNearby: {
      title: "Todo tranquilo por aquí",
      text: "Nadie ha publicado a menos de 25\u00a0km en las últimas 24 horas.",
      action: "Cuenta qué está pasando",
    },
    emptyFollowing: {
      title: "Nada nuevo todavía",
      text: "Aquí verás lo que publiquen las personas que sigues. Toca un nombre para seguir a alguien.",
      action: "Ver qué pasa cerca",
    },
    guestFollowing: {
      title: "Sigue a tus vecinos",
      text: "Inicia sesión para seguir a otras personas y ver aquí lo que publican.",
    },
  },
  post: {
    title: "Publicación",
    distance: "a {{kilometers}}\u00a0km",
    veryClose: "muy cerca",
    hoursLeft: "{{count}}\u00a0h",
    minutesLeft: "{{count}}\u00a0min",
    expiresIn: "Desaparece en {{timeLeft}}",
    openHint: "Abre la publicación y sus respuestas",
    profileHint: "Abre el perfil",
    readMore: "Ver\u00a0más",
    options: "Más opciones",
    gone: {
      title: "Publicación no disponible",
      text: "Las publicaciones duran 24 horas, y también se pueden eliminar antes.",
    },
  },
  reactions: { like: "Me gusta", alert: "Ojo", thanks: "Gracias" },
  assistant: {
    name: "Altiro",
    badge: "Asistente",
    pending: "Altiro está buscando la respuesta…",
    limit:
      "Ya usaste tus 20 menciones de hoy, así que Altiro no responderá esta publicación. Se renuevan el {{resetTime}}.",
  },
  replies: {
    title: "Respuestas",
    count_one: "{{count}} respuesta",
    count_other: "{{count}} respuestas",
    empty: "Nadie ha respondido todavía.",
    label: "Tu respuesta",
    placeholder: "Responde…",
    send: "Enviar respuesta",
    offline: "Necesitas conexión para responder",
    signIn: "Inicia sesión para responder",
  },
  compose: {
    title: "Publicación",
    label: "Texto de la publicación",
    placeholder: "¿Qué está pasando cerca de ti?",
    audience: "Visible 24 horas, hasta a 25\u00a0km",
    submit: "Publicar",
    published: "Publicado. Estará visible por 24 horas.",
    publishedElsewhere:
      "Publicado en {{place}}, fuera de la zona que estás viendo.",
    alreadyPublished:
      "Ya se había publicado, sin tus últimos cambios. Los guardamos como borrador.",
    discard: "Descartar borrador",
    discardTitle: "¿Descartar el borrador?",
    discardText: "Se borrarán el texto y las fotos que agregaste.",
    blank: "Escribe algo para publicar.",
    tooLong_one: "Te pasaste por {{count}} carácter.",
    tooLong_other: "Te pasaste por {{count}} caracteres.",
    mention: "Pregúntale a @altiro",
    mentionHint: "Altiro responderá en tu publicación con datos públicos.",
    location: "Agregar mi ubicación",
    locationOff: "Se comparte tu zona, con 1 km de margen",
    locationOn: "{{place}} · con margen de 1\u00a0km",
    locating: "Buscando tu ubicación…",
    locationFailures: {
      denied:
        "Sin permiso de ubicación no podemos agregarla. Puedes publicar igual.",
      blocked:
        "Para agregar tu ubicación, actívala para Altiro en los ajustes. También puedes publicar sin ella.",
      servicesOff:
        "La ubicación del teléfono está apagada. Enciéndela o publica sin ella.",
      unavailable:
        "No pudimos obtener tu ubicación. Inténtalo de nuevo o publica sin ella.",
      outsideChile:
        "Parece que estás fuera de Chile. Puedes publicar sin ubicación.",
      offline: "Necesitamos conexión para saber en qué comuna estás.",
    },
    offline: "Necesitas conexión para publicar. Tu borrador queda guardado.",
    notEmergency:
      "Ninguna autoridad lee este muro. En una emergencia llama al 131 (ambulancia), 132 (Bomberos) o 133 (Carabineros).",
  },
  photos: {
    camera: "Cámara",
    library: "Galería",
    shutter: "Tomar foto",
    flip: "Cambiar de cámara",
    cameraFailed: "No pudimos usar la cámara. Prueba con la galería.",
    overLimit_one: "Solo cabía 1 foto más. Agregamos la primera.",
    overLimit_other: "Solo cabían {{count}} fotos. Agregamos las primeras.",
    position: "Foto {{number}} de {{total}}",
    full: "Llegaste al máximo de 4 fotos.",
    remove: "Quitar foto {{number}}",
    uploading: "Subiendo foto {{number}}",
    retry: "No se subió la foto {{number}}. Reintentar",
    previous: "Foto anterior",
    next: "Foto siguiente",
    loadFailed: "No pudimos cargar esta foto.",
    denied: {
      camera:
        "Para tomar una foto, Altiro necesita acceso a tu cámara. Puedes activarlo en los ajustes.",
      library:
        "Para elegir una foto, Altiro necesita acceso a tu galería. Puedes activarlo en los ajustes.",
    },
  },
  profile: {
    title: "Perfil",
    followers_one: "seguidor",
    followers_other: "seguidores",
    following: "siguiendo",
    follow: "Seguir",
    isFollowing: "Siguiendo",
    unfollowHint: "Dejar de seguir",
    posts: "Últimas 24 horas",
    emptyTitle: "Sin publicaciones",
    emptyText: "No hay publicaciones de las últimas 24 horas.",
    goneTitle: "Este perfil no está disponible",
    goneText: "Puede que la cuenta se haya eliminado.",
  },
  report: {
    action: "Reportar",
    title: "¿Cuál es el problema?",
    text: "Lo revisará un moderador. Nadie más sabrá que fuiste tú.",
    submit: "Enviar reporte",
    sent: "Gracias. Un moderador lo revisará.",
    reasons: {
      spam: "Spam o publicidad",
      abuse: "Insultos, acoso u odio",
      false_information: "Información falsa",
      personal_data: "Expone datos personales",
      other: "Otro motivo",
    },
  },
  block: {
    action: "Bloquear",
    actionWithName: "Bloquear a {{name}}",
    title: "¿Bloquear a {{name}}?",
    text: "No verás lo que publica, no verá lo tuyo y dejarán de seguirse. Puedes deshacerlo en Cuenta.",
    done: "Bloqueaste a {{name}}",
    undo: "Desbloquear",
    undoWithName: "Desbloquear a {{name}}",
    undone: "Desbloqueaste a {{name}}",
    blockedTitle: "Bloqueaste a esta persona",
    blockedText: "No ves lo que publica, y tampoco ve lo que publicas tú.",
  },
  remove: {
    action: "Eliminar",
    post: {
      title: "¿Eliminar la publicación?",
      text: "Se borrará con sus fotos y respuestas. No se puede deshacer.",
      done: "Publicación eliminada.",
    },
    reply: {
      title: "¿Eliminar la respuesta?",
      text: "Nadie podrá verla. No se puede deshacer.",
      done: "Respuesta eliminada.",
    },
  },
  errors: {
    photo_unreadable: "No pudimos leer esa foto. Prueba con otra.",
    post_limit:
      "Llegaste al límite de 10 publicaciones por hora. Podrás publicar de nuevo a las {{resetClockTime}}.",
    reply_limit:
      "Llegaste al límite de 60 respuestas por hora. Podrás responder de nuevo a las {{resetClockTime}}.",
    report_limit:
      "Llegaste al límite de 20 reportes por hora. Podrás reportar de nuevo a las {{resetClockTime}}.",
    reaction_limit:
      "Llegaste al límite de 300 reacciones por hora. Podrás reaccionar de nuevo a las {{resetClockTime}}.",
    follow_limit:
      "Llegaste al límite de 100 personas seguidas por hora. Podrás seguir a más a las {{resetClockTime}}.",
    id_conflict:
      "Este borrador ya se envió antes. Envíalo otra vez si quieres repetirlo.",
    not_author: "Solo quien lo escribió puede eliminarlo.",
    user_blocked: "Desbloquea a esta persona para poder seguirla.",
  },
};
