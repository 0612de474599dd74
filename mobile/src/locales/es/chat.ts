import type { Messages } from '../types';

export const chats: Messages['chats'] = {
  filter: { all: 'Todos', listing: 'Anuncios', roommate: 'Compañeros' },
  role: { seeker: 'Busca', lister: 'Anunciante', roommate: 'Match' },
  typing: 'escribiendo…',
  ownPreview: 'Tú: %{text}',
  draftPreview: 'Borrador: %{text}',
  queuedPreview: 'En espera: %{text}',
  failedPreview: 'No enviado: %{text}',
  findPlace: 'Buscar alojamiento',
  empty: {
    all: {
      title: 'Aún no hay chats',
      message: 'Aquí verás tus chats sobre anuncios y con tus matches.',
    },
    listing: {
      title: 'No hay chats sobre anuncios',
      message: 'Empiezan con un mensaje desde un anuncio.',
    },
    roommate: {
      title: 'No hay chats con compañeros',
      message: 'Cuando un «me gusta» sea mutuo, saluda.',
    },
  },
};

export const conversation: Messages['conversation'] = {
  messageLister: 'Escribir a %{name}',
  deletedUser: 'Cuenta eliminada',
  deletedUserMessage: 'Mensaje de una cuenta eliminada',
  removedMessage: 'Se ha eliminado este mensaje',
  verifiedStudent: 'Estudiante verificado',
  offline: 'Sin conexión. Los mensajes se enviarán más tarde.',
  online: 'En línea',
  lastSeenToday: 'Últ. vez hoy, %{time}',
  lastSeenYesterday: 'Últ. vez ayer',
  lastSeenOn: 'Últ. vez el %{date}',
  typing: '%{name} está escribiendo…',
  today: 'Hoy',
  yesterday: 'Ayer',
  photo: 'Foto',
  openPhoto: 'Abrir foto',
  showLatest: 'Ver los últimos mensajes',
  readCaption: '%{time}, leído',
  state: { queued: 'En espera', sent: 'Enviado', delivered: 'Entregado', failed: 'No enviado' },
  discard: {
    label: 'Eliminar',
    confirm: 'Eliminar mensaje',
    title: '¿Eliminar este mensaje?',
    message: 'No se ha enviado y se borrará de este móvil.',
  },
  composer: {
    label: 'Mensaje',
    send: 'Enviar',
    attach: 'Añadir una foto',
    tooLong: {
      one: 'Sobra 1 carácter para un solo mensaje.',
      other: 'Sobran %{count} caracteres para un solo mensaje.',
    },
  },
  notice: {
    refused: 'Tu mensaje no se ha podido entregar en este chat.',
    invalid: 'Tu mensaje contiene algo que no podemos enviar. Elimínalo y vuelve a escribirlo.',
    rateLimited: 'Has enviado muchos mensajes seguidos. Este saldrá en %{duration}.',
    closed: 'Este chat está cerrado. Aún puedes leerlo.',
    blocked: 'Has bloqueado a %{name}. Puedes deshacerlo en el menú de arriba.',
  },
  listing: {
    rent: '%{price} al mes',
    paused: 'En pausa',
    rented: 'Alquilado',
    removed: 'Se ha eliminado este anuncio',
    unavailable: 'Este anuncio no está disponible ahora',
  },
  start: {
    title: 'Saluda a %{name}',
    listing: 'Cuenta algo sobre ti y cuándo te gustaría mudarte.',
    roommate: 'El «me gusta» es mutuo. Pregúntale qué busca en un piso.',
  },
  gone: {
    title: 'Este chat ha terminado',
    message: 'Ya no está disponible.',
    action: 'Ver tus chats',
  },
};

export const notifications: Messages['notifications'] = {
  title: 'Notificaciones',
  channel: 'Mensajes, matches y anuncios',
  turnOn: 'Activar notificaciones',
  sectionTitle: 'Avisarme de',
  footnote: 'Se aplica a las notificaciones y a los correos, en todos tus dispositivos.',
  setting: {
    messages: { label: 'Mensajes', description: 'Alguien te escribe' },
    matches: { label: 'Matches', description: 'Alguien te devuelve el «me gusta»' },
    listingStatus: {
      label: 'Mis anuncios',
      description: 'Un anuncio se aprueba o necesita cambios',
    },
  },
  off: {
    title: 'Las notificaciones están desactivadas en este móvil',
    undetermined: 'Actívalas para enterarte al momento de las respuestas.',
    denied: 'Permítelas para Semestead en los ajustes de tu móvil.',
  },
  offer: {
    title: 'No te pierdas ninguna respuesta',
    message:
      'Entérate al momento de tus mensajes, matches y anuncios. Elige cuáles en «Perfil y privacidad».',
  },
};
