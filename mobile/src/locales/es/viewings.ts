import type { Messages } from '../types';

export const messageEvents: Messages['messageEvents'] = {
  viewing_offered: 'Horas de visita propuestas',
  viewing_booked: 'Visita reservada',
  viewing_cancelled: 'Visita cancelada',
  listing_rented: 'Este alojamiento se ha alquilado',
};

export const viewing: Messages['viewing'] = {
  title: {
    in_person: 'Visita',
    video: 'Visita por vídeo',
  },
  status: {
    booked: 'Reservada. Tienes el archivo de calendario en tu correo.',
    cancelled: 'Cancelada',
  },
  offerClosed: 'Estas horas ya no se ofrecen.',
  choose: 'Elegir',
  available: 'Propuesta',
  unavailable: 'No disponible',
  join: 'Unirse a la llamada',
  keep: 'Mantener',
  cancel: {
    label: 'Cancelar la visita',
    title: '¿Cancelar esta visita?',
    message: 'Los dos recibiréis un correo y la hora quedará libre.',
    confirm: 'Sí, cancelar',
  },
  withdraw: {
    label: 'Retirar la propuesta',
    title: '¿Retirar estas horas?',
    message: 'Puedes proponer otras horas cuando quieras.',
    confirm: 'Sí, retirar',
  },
  decline: {
    label: 'Ninguna me va bien',
    title: '¿Rechazar estas horas?',
    message: 'Escribe qué días te van bien para recibir otras horas.',
    confirm: 'Sí, rechazar',
  },
};

export const viewingOffer: Messages['viewingOffer'] = {
  title: 'Proponer una visita',
  modeLabel: 'Tipo de visita',
  mode: {
    in_person: 'En persona',
    video: 'Por vídeo',
  },
  hint: {
    in_person: 'Una propuesta cuenta como respuesta, así que comparte la dirección exacta.',
    video:
      'El enlace aparece al reservar. Una propuesta cuenta como respuesta, así que comparte la dirección exacta.',
  },
  link: 'Enlace de vídeo',
  invalidLink: 'Pega solo el enlace de la llamada, que empieza por https://.',
  timesLabel: 'Hasta cinco citas de 30 minutos',
  day: 'Día %{number}',
  time: 'Hora %{number}',
  removeTime: 'Quitar la hora %{number}',
  addTime: 'Añadir una hora',
  timeInPast: 'Una de estas horas ya ha pasado. Elige una posterior.',
  tooFarAhead: 'Elige horas dentro de los próximos %{limit} días.',
  send: 'Enviar las horas',
};

export const enquiries: Messages['enquiries'] = {
  title: 'Consultas',
  count: {
    one: '1 consulta',
    other: '%{count} consultas',
  },
  unansweredCount: '%{count} sin responder',
  unanswered: 'Sin responder',
  answered: 'Respondidas',
  viewingAt: 'Visita el %{time}',
  emptyTitle: 'No hay consultas abiertas',
  emptyMessage: 'Cuando alguien te escriba por este alojamiento, lo verás aquí.',
  rented: {
    title: '¿Marcar como alquilado?',
    message: {
      one: 'Avisaremos a la persona que preguntó y cancelaremos las visitas.',
      other: 'Avisaremos a las %{count} personas que preguntaron y cancelaremos las visitas.',
    },
    confirm: 'Marcar y avisar',
  },
};

export const availability: Messages['availability'] = {
  title: '¿Sigue disponible?',
  message: 'Sin respuesta, pausaremos este anuncio el %{date}.',
  confirm: 'Sí, sigue disponible',
  done: 'Gracias. Tu anuncio sigue en la búsqueda.',
};
