import type { Messages } from '../types';

export const report: Messages['report'] = {
  action: {
    listing: 'Denunciar este anuncio',
    user: 'Denunciar a %{name}',
    message: 'Denunciar este mensaje',
  },
  question: {
    listing: '¿Qué pasa con este anuncio?',
    user: '¿Qué ha pasado?',
    message: '¿Qué pasa con este mensaje?',
  },
  explanation: {
    listing: '%{name} no sabrá de quién es la denuncia.',
    user: 'El equipo de moderación verá su perfil y los últimos mensajes del chat. %{name} no sabrá de quién es la denuncia.',
    message:
      'El equipo de moderación verá este mensaje y los anteriores. %{name} no sabrá de quién es la denuncia.',
  },
  reason: {
    scam: 'Estafa o pide dinero',
    inaccurate: 'Datos o fotos falsos',
    unavailable: 'Ya no está disponible',
    impersonation: 'Perfil falso',
    harassment: 'Acoso o amenazas',
    discrimination: 'Discriminación',
    inappropriate: 'Contenido sexual u ofensivo',
    spam: 'Spam',
    other: 'Otra cosa',
  },
  reasonRequired: 'Elige un motivo.',
  details: 'Detalles (opcional)',
  send: 'Enviar denuncia',
  sent: {
    title: 'Gracias por avisarnos',
    message: 'El equipo de moderación lo revisará.',
    blockOffer:
      'El equipo de moderación lo revisará. También puedes bloquear a %{name}, y no le avisaremos.',
  },
  messageMenu: { title: 'Mensaje de %{name}', share: 'Copiar o compartir' },
};

export const block: Messages['block'] = {
  action: 'Bloquear a %{name}',
  confirm: {
    title: '¿Bloquear a %{name}?',
    message:
      'No verás sus anuncios ni su perfil, ni esa persona los tuyos, y no habrá más mensajes. Si hay un match, termina para siempre. No le avisaremos.',
    action: 'Bloquear',
  },
  done: 'Has bloqueado a %{name}.',
  unblock: {
    action: 'Desbloquear',
    actionFor: 'Desbloquear a %{name}',
    title: '¿Desbloquear a %{name}?',
    message: 'Los chats sobre anuncios se reabren. Un match no se recupera.',
    done: 'Has desbloqueado a %{name}.',
  },
  list: {
    title: 'Personas bloqueadas',
    since: 'Desde el %{date}',
    emptyTitle: 'No has bloqueado a nadie',
    emptyMessage: 'Puedes bloquear a alguien desde el menú de su chat, su perfil o su anuncio.',
  },
};

export const accountData: Messages['accountData'] = {
  download: {
    label: 'Descargar mis datos',
    description: 'Un archivo con lo que guardamos sobre ti.',
  },
  deletion: {
    label: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message: 'Es inmediato y no se puede deshacer.',
    erasedTitle: 'Qué se borra',
    erased: {
      profile: 'Tu nombre, tu correo y tu perfil',
      listings: 'Tus anuncios, fotos y documentos',
      activity: 'Tus favoritos, perfiles vistos y matches',
      messages: 'Todos los mensajes que has enviado',
    },
    keptTitle: 'Qué se conserva',
    kept: 'Las personas a las que escribiste conservan sus mensajes y ven «Cuenta eliminada». Guardamos una copia de lo denunciado durante 90 días tras la decisión. Si una denuncia acaba en una suspensión, tus correos no podrán volver a usarse.',
    keptSuspended: 'Como tu cuenta está suspendida, este correo no podrá volver a registrarse.',
    action: 'Eliminar mi cuenta',
    confirm: {
      title: '¿Eliminar para siempre?',
      message: 'La cuenta de %{email} no se podrá recuperar.',
      action: 'Eliminar para siempre',
    },
    done: 'Tu cuenta se ha eliminado.',
  },
};

export const suspension: Messages['suspension'] = {
  title: 'Tu cuenta está suspendida',
  message: 'Los demás no ven tus anuncios ni tu perfil, y tus chats están cerrados.',
  reason: 'Motivo del equipo de moderación',
  appeal: '¿Es un error? Escríbenos',
};

export const universityRequest: Messages['universityRequest'] = {
  action: 'Falta mi universidad',
  message:
    'Te enviaremos un correo cuando la añadamos. Mientras tanto, puedes buscar en tu ciudad.',
  name: 'Nombre de la universidad',
  website: 'Sitio web (opcional)',
  websiteFormat: 'Escribe una dirección web como uni.example.',
  cityRequired: 'Elige su ciudad o la más cercana.',
  send: 'Pedir que se añada',
  sent: 'Gracias. Te responderemos por correo.',
  pending: 'Has solicitado %{name}',
};
