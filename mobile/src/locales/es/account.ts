import type { Messages } from '../types';

export const account: Messages['account'] = {
  title: 'Perfil y privacidad',
  roles: {
    seeker: {
      label: 'Estoy buscando',
      description: 'Alojamiento, con quién compartir o ambas cosas',
    },
    lister: {
      label: 'Tengo un alojamiento',
      description: 'Una habitación, un estudio o un piso en alquiler',
    },
    both: { label: 'Las dos cosas', description: 'Tengo una habitación libre y también busco' },
  },
  sections: { settings: 'Ajustes', privacy: 'Privacidad', about: 'Información', account: 'Cuenta' },
  avatar: { change: 'Cambiar tu foto', remove: 'Quitar foto' },
  details: {
    title: 'Tus datos',
    location: 'Dónde estás',
    universityChange: {
      title: '¿Cambiar de universidad?',
      message: 'Tendrás que verificarte de nuevo para ver compañeros de piso y que te vean.',
      confirm: 'Cambiar de universidad',
    },
  },
  appearance: { label: 'Aspecto', system: 'Automático', light: 'Claro', dark: 'Oscuro' },
  language: { label: 'Idioma', system: 'Automático' },
  lastSeen: {
    label: 'Mostrar última conexión',
    description: 'Quienes chatean contigo ven cuándo entraste por última vez.',
  },
  policies: {
    support: 'Ayuda y contacto',
    privacy: 'Política de privacidad',
    terms: 'Condiciones de uso',
  },
  signOut: {
    here: {
      label: 'Cerrar sesión',
      title: '¿Cerrar sesión?',
      message: 'Los borradores sin guardar y los mensajes sin enviar se borrarán de este móvil.',
    },
    everywhere: {
      label: 'Cerrar todas las sesiones',
      title: '¿Cerrar sesión en todos los móviles?',
      message:
        'Cada móvil necesitará un código nuevo. Los borradores y los mensajes sin enviar se borrarán de este.',
    },
  },
};

export const catalogue: Messages['catalogue'] = {
  choose: 'Elegir',
  university: {
    label: 'Universidad',
    search: 'Busca por nombre o ciudad',
    emptyTitle: 'No encontramos esa universidad',
    emptyMessage: 'Revisa cómo se escribe o prueba con su ciudad.',
  },
  city: {
    label: 'Ciudad',
    search: 'Buscar ciudad',
    emptyTitle: 'No encontramos esa ciudad',
    emptyMessage: 'Revisa cómo se escribe o prueba con la ciudad universitaria más cercana.',
  },
};
