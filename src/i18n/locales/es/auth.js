export default {
  signIn: "Iniciar sesión",
  signedIn: "¡Hola, {{name}}! Ya iniciaste sesión.",
  yourAccount: "Tu cuenta",
  guest: {
    title: "Estás como invitado",
    text: "Inicia sesión para publicar, responder y seguir a tus vecinos.",
  },
  membersOnly: {
    title: "Inicia sesión para ver esto",
    text: "Solo necesitas tu correo.",
  },
  email: {
    title: "Súmate a tu barrio",
    text: "Entra o crea tu cuenta con tu correo. Es gratis y sin contraseña.",
    label: "Correo",
    hint: "Te enviaremos un código de 6 dígitos.",
    invalid: "Escribe un correo como nombre@ejemplo.cl.",
    submit: "Enviarme el código",
    privacy: "Nadie más ve tu correo. Solo lo usamos para enviarte el código.",
  },
  code: {
    title: "Revisa tu correo",
    text: "Escribe el código que enviamos a",
    label: "Código de 6 dígitos",
    hint: "Dura 10 minutos. Si no llega, revisa la carpeta de spam.",
    autoSubmit: "Se envía solo al completar el último dígito.",
    verifying: "Verificando",
    resend: "Enviar otro código",
    resendIn: "Enviar otro en {{seconds}} s",
    resent: "Te enviamos un código nuevo.",
    editEmail: "Usar otro correo",
  },
  profile: {
    title: "¿Cómo te llamas?",
    text: "Puede ser tu nombre o un apodo.",
    submit: "Crear mi cuenta",
  },
  name: {
    label: "Nombre",
    hint: "Así te verán tus vecinos.",
    errors: {
      length: "Usa entre {{min}} y {{max}} caracteres.",
      no_letters: "Incluye al menos una letra o un número.",
      reserved: "Ese nombre se confunde con Altiro o con una institución.",
    },
  },
  rules: {
    title: "Reglas de la comunidad",
    respect: "Trata con respeto. Nada de acoso, odio ni contenido sexual.",
    truth: "Cuenta lo que viste, sin rumores ni publicidad.",
    privacy: "No publiques datos personales de nadie.",
    emergencies:
      "Ninguna autoridad lee esto. En una emergencia llama al 131, 132 o 133.",
    accept: "Acepto las reglas",
    required: "Acepta las reglas para continuar.",
  },
  ownProfile: {
    title: "Tu perfil",
    hint: "Tus publicaciones y seguidores",
  },
  editProfile: {
    title: "Editar perfil",
    removePhoto: "Quitar foto",
    saved: "Guardamos tu perfil.",
    discard: {
      title: "¿Descartar los cambios?",
      text: "Tu perfil quedará como estaba.",
      action: "Descartar",
      cancel: "Seguir editando",
    },
  },
  blocked: {
    title: "Personas bloqueadas",
    text: "No ven tus publicaciones, ni tú las suyas.",
    empty: {
      title: "No has bloqueado a nadie",
      text: "Si alguien te molesta, puedes bloquear a esa persona desde su perfil.",
    },
  },
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    text: "Se borrarán tus borradores de este teléfono. Para volver a entrar te enviaremos un código.",
    done: "Cerraste tu sesión.",
  },
  deletion: {
    action: "Eliminar mi cuenta",
    title: "¿Eliminar tu cuenta?",
    text: "Tu perfil, publicaciones, respuestas, reacciones, fotos y seguidores desaparecen ahora y se borran para siempre dentro de un día. No se puede deshacer.",
    done: "Eliminamos tu cuenta.",
  },
  errors: {
    session_expired: "Tu sesión terminó. Inicia sesión de nuevo.",
    not_authenticated: "Inicia sesión para continuar.",
    permission_denied: "Tu cuenta no tiene permiso para hacer esto.",
    account_suspended:
      "Esta cuenta está suspendida por no cumplir las reglas de la comunidad.",
    code_incorrect: "Ese no es el código. Revisa el último correo que llegó.",
    code_expired: "El código venció o ya se usó. Pide otro.",
    code_attempts_exceeded: "Demasiados intentos con este código. Pide otro.",
    code_hourly_limit:
      "Ya enviamos 5 códigos a este correo en una hora. Podrás pedir otro a las {{resetClockTime}}.",
    code_daily_limit:
      "Ya enviamos 15 códigos a este correo en un día. El límite se renueva: {{resetTime}}.",
    code_client_limit:
      "Se pidieron demasiados códigos desde tu red. Podrás pedir otro a las {{resetClockTime}}.",
    verify_client_limit:
      "Hubo demasiados intentos desde tu red. Podrás reintentar a las {{resetClockTime}}.",
    email_refused: "No podemos enviar correos a esa dirección. Revísala.",
    email_unavailable: "No pudimos enviar el correo. Inténtalo de nuevo.",
    photo_invalid: "Ese archivo no es una foto que podamos leer. Elige otra.",
    photo_too_large: "La foto pesa más de 10 MB. Elige otra.",
    photo_too_many_pixels: "La foto tiene más de 50 megapíxeles. Elige otra.",
    photo_unavailable: "Hay que subir la foto otra vez. Inténtalo de nuevo.",
    storage_unavailable: "No pudimos guardar la foto. Inténtalo de nuevo.",
    upload_limit:
      "Llegaste al límite de 60 fotos por hora. Podrás subir más a las {{resetClockTime}}.",
  },
};
