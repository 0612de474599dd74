import type { Messages } from '../types';

export const editor: Messages['editor'] = {
  saveDraft: 'Guardar',
  saveChanges: 'Guardar cambios',
  publish: 'Publicar',
  restored: 'Hemos conservado lo que habías escrito.',
  stepLabel: {
    complete: 'Paso %{position}, %{title}',
    incomplete: 'Paso %{position}, %{title}, sin completar',
    invalid: 'Paso %{position}, %{title}, por revisar',
  },
  required: {
    city: 'Elige la ciudad.',
    address: 'Escribe la calle y el número.',
    pin: 'Mueve el mapa hasta que el marcador quede sobre tu alojamiento.',
    price: 'Escribe el alquiler mensual.',
    photos: 'Añade al menos una foto.',
    title: 'Ponle un título a tu anuncio.',
  },
  type: {
    step: 'Tipo',
    label: '¿Qué alquilas?',
    explanation: {
      room: 'Una habitación privada en una vivienda compartida.',
      studio: 'Un solo espacio con cocina y baño propios.',
      flat: 'Toda la vivienda, para una persona o un grupo.',
    },
    furnished: 'Amueblado',
    furnishedHint: 'Al menos cama, escritorio y armario',
  },
  address: {
    step: 'Dirección',
    label: 'Calle y número',
    status: {
      idle: 'Escribe la dirección y pondremos el marcador.',
      searching: 'Buscando la dirección…',
      found: 'Encontrada. Mueve el mapa si el marcador no está en su sitio.',
      placed: 'Mueve el mapa si el marcador no está en su sitio.',
      notFound:
        'No encontramos esta dirección. Mueve el mapa hasta que el marcador quede sobre tu alojamiento.',
      rateLimited:
        'Has buscado muchas direcciones en la última hora. Mueve el mapa hasta que el marcador quede sobre tu alojamiento.',
      unavailable:
        'Ahora no podemos buscar direcciones. Mueve el mapa hasta que el marcador quede sobre tu alojamiento.',
    },
    map: 'Mapa con el marcador de tu alojamiento',
    move: {
      north: 'Mover el marcador al norte',
      south: 'Mover el marcador al sur',
      east: 'Mover el marcador al este',
      west: 'Mover el marcador al oeste',
    },
    matches: '¿Cuál es?',
    universities: 'Universidades cercanas, hasta %{limit}',
    allUniversities: 'Ver todas',
    retryUniversities: 'No se cargaron las universidades. Reintentar',
    afterReply: 'Dirección exacta solo cuando responda',
    afterReplyHint:
      'Si no, los estudiantes la reciben en cuanto te escriben. Hasta entonces solo ven la calle.',
  },
  price: {
    step: 'Precio',
    rent: 'Alquiler mensual',
    rentHint: 'Lo que te pagan cada mes.',
    deposit: 'Fianza',
    depositLimit: 'Como máximo %{limit}, seis veces el alquiler.',
    billsIncluded: 'Gastos incluidos',
  },
  dates: {
    step: 'Fechas',
    message: '¿Cuándo se puede entrar a vivir?',
    from: 'Disponible desde',
    hasEnd: 'Tiene fecha de fin',
    hasEndHint: 'Para un subarriendo, como un semestre fuera',
    until: 'Disponible hasta',
  },
  photos: {
    step: 'Fotos',
    emptyMessage: 'Enseña primero la habitación con luz natural, y luego la cocina y el baño.',
    message: 'Toca una foto para moverla o quitarla.',
  },
  description: {
    step: 'Detalles',
    title: 'Título',
    titlePlaceholder: 'Habitación luminosa en piso de tres',
    text: 'Descripción (opcional)',
    textPlaceholder: 'El tamaño, quién vive allí, qué hay cerca',
    textHint: 'Cualquiera puede leerlo, así que no pongas el número del portal ni tu teléfono.',
  },
  proof: {
    step: 'Justificante',
    message:
      'Opcional. Añade un contrato o una factura con tu nombre y esta dirección, y los estudiantes verán que lo hemos comprobado.',
    privacy:
      'Solo el equipo de moderación puede abrirlo. Lo borramos 30 días después de su decisión.',
  },
  preview: {
    step: 'Vista previa',
    notice: 'Así verán tu anuncio los estudiantes.',
    reviewNotice: 'Primero revisamos tu anuncio. Después, los estudiantes lo verán así.',
  },
  review: {
    title: 'Hace falta otra revisión',
    while_listed:
      'Tu anuncio pierde la insignia «Verificado» hasta que revisemos los cambios. Sigue apareciendo en la búsqueda.',
    before_listing: 'Los estudiantes no verán tu anuncio hasta que revisemos los cambios.',
    confirm: 'Guardar de todos modos',
  },
  saved: {
    draft: 'Borrador guardado.',
    pending: 'Enviado a revisión. Te avisaremos cuando esté listo.',
    changes: 'Cambios guardados.',
  },
};

export const myListings: Messages['myListings'] = {
  emptyTitle: 'Aún no tienes anuncios',
  emptyMessage: '¿Tienes una habitación libre? Anunciarla lleva unos dos minutos.',
  unfinishedTitle: 'Has empezado un anuncio',
  continueUnfinished: 'Seguir donde lo dejaste',
  emptyAction: 'Crear un anuncio',
  group: {
    rejected: {
      title: 'Necesitan cambios',
      hint: 'Corrige lo que te indicamos y vuelve a enviarlo.',
    },
    pending: { title: 'En revisión', hint: 'Los estudiantes los verán tras la revisión.' },
    active: { title: 'Activos', hint: 'Los estudiantes los encuentran en la búsqueda.' },
    paused: { title: 'En pausa', hint: 'Ocultos en la búsqueda hasta que los reactives.' },
    draft: { title: 'Borradores', hint: 'Solo tú puedes verlos.' },
    rented: { title: 'Alquilados', hint: 'Vuelve a publicarlo cuando quede libre.' },
  },
  untitled: 'Anuncio sin título',
  pending: 'En revisión',
  inReview: 'Cambios en revisión',
  rejectionTitle: 'Del equipo de moderación',
  menuLabel: 'Acciones para %{title}',
  edit: 'Editar',
  fix: 'Editar y reenviar',
  view: 'Ver anuncio',
  publishLabel: { rejected: 'Reenviar', rented: 'Volver a publicar' },
  action: { pause: 'Pausar', resume: 'Reactivar', 'mark-rented': 'Marcar como alquilado' },
  done: {
    active: 'Tu anuncio vuelve a aparecer en la búsqueda.',
    paused: 'En pausa. Los estudiantes ya no lo ven.',
    rented: 'Marcado como alquilado.',
  },
  delete: {
    label: 'Eliminar',
    title: '¿Eliminar este anuncio?',
    message: '«%{title}» y sus fotos se borrarán para siempre. Tus chats sobre él se conservan.',
    done: 'Anuncio eliminado.',
  },
};
