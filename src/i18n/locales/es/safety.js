export default {
  title: "Qué hacer en un sismo",
  summary: "Consejos y números de emergencia",
  notOfficial:
    "Altiro informa los sismos minutos después de que ocurren. No es la alerta oficial (SAE) ni informa sobre tsunamis: para eso, sigue a SENAPRED.",
  call: "Llamar",
  callLabel: "Llamar al {{number}}, {{service}}",
  services: {
    ambulance: "Ambulancia",
    fire: "Bomberos",
    police: "Carabineros",
  },
  safe: {
    action: "Avisar que estoy bien",
    message:
      "Estoy bien después del sismo. Escríbeme en vez de llamar, para no saturar las líneas.",
  },
  during: {
    title: "Mientras tiembla",
    cover: {
      title: "Agáchate, cúbrete y afírmate",
      text: "Protégete bajo o junto a un mueble firme, lejos de ventanas y de lo que pueda caer. No uses el ascensor.",
    },
    outdoors: {
      title: "Si estás en la calle",
      text: "Aléjate de edificios, postes y cables eléctricos.",
    },
    driving: {
      title: "Si vas manejando",
      text: "Baja la velocidad y detente en un lugar seguro, fuera de puentes y túneles.",
    },
  },
  coast: {
    title: "Si estás en la costa",
    evacuate: {
      title: "Si te cuesta mantenerte en pie, evacúa",
      text: "Sal apenas termine el sismo, sin esperar una alerta. Hazlo también si dura mucho o si el mar se recoge.",
    },
    climb: {
      title: "Sube a 30 metros sobre el mar",
      text: "Ve a pie por las vías de evacuación y aléjate de ríos y esteros. Si no alcanzas, sube a un edificio de 8 pisos o más.",
    },
    wait: {
      title: "No vuelvas hasta que lo indiquen",
      text: "Pueden llegar varias olas durante horas. Espera el aviso de las autoridades.",
    },
  },
  after: {
    title: "Después",
    utilities: {
      title: "Corta el gas y la electricidad",
      text: "Alúmbrate con linterna. No uses velas ni fósforos: puede haber fugas.",
    },
    messages: {
      title: "Escribe en vez de llamar",
      text: "Deja las líneas libres para las emergencias e infórmate por radio.",
    },
    aftershocks: {
      title: "Prepárate para las réplicas",
      text: "Ponte zapatos y no entres a construcciones dañadas.",
    },
  },
  official: {
    title: "Información oficial",
    alerts: "Alertas vigentes de SENAPRED",
    preparation: "Prepárate con SENAPRED",
    needsConnection: "senapred.cl · Necesita conexión",
  },
};
