export default {
  title: "Cuenta",
  language: "Idioma",
  preferences: "Preferencias",
  information: "Información",
  cityPicked: "Ciudad elegida por ti",
  cityDetected: "Según tu ubicación",
  notifications: "Notificaciones",
  notificationsHint: "Elige qué avisos recibir",
};
