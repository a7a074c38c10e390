export default {
  title: "Moderación",
  role: "Equipo de moderación",
  hint: "Revisa lo que la comunidad reportó",
  post: "Publicación",
  reply: "Respuesta",
  inReplyTo: "En respuesta a",
  reportCount_one: "{{count}} reporte",
  reportCount_other: "{{count}} reportes",
  autoHidden: "Oculta hasta que la revises",
  empty: {
    title: "Nada por revisar",
    text: "Los reportes nuevos aparecerán aquí.",
    action: "Actualizar",
  },
  forbidden: {
    title: "Solo para moderación",
    text: "Para avisarnos de una publicación, usa Reportar en su menú.",
  },
  alreadyDecided: "Este reporte ya estaba resuelto.",
  dismiss: {
    action: "Desestimar",
    done: "Reporte desestimado. El contenido queda visible.",
  },
  hide: {
    action: "Ocultar",
    title: "¿Ocultar este contenido?",
    text: "Nadie podrá verlo y sus fotos se borrarán. No se puede deshacer.",
    done: "Contenido oculto.",
  },
  suspend: {
    action: "Suspender al autor",
    title: "¿Suspender a {{name}}?",
    text: "Se cerrará su sesión, no podrá volver a entrar y se ocultará todo lo que publicó.",
    done: "Suspendiste a {{name}}",
  },
  errors: {
    cannot_suspend: "No se puede suspender a alguien del equipo de moderación.",
  },
};
