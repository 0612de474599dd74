import type { Messages } from '../types';

export const listing: Messages['listing'] = {
  type: { room: 'Habitación', studio: 'Estudio', flat: 'Piso entero' },
  typeInCity: {
    room: 'Habitación en %{city}',
    studio: 'Estudio en %{city}',
    flat: 'Piso entero en %{city}',
  },
  typeOnStreet: {
    room: 'Habitación en %{street}',
    studio: 'Estudio en %{street}',
    flat: 'Piso entero en %{street}',
  },
  perMonth: 'al mes',
  perMonthWithBills: 'al mes, gastos incluidos',
  distance: 'A %{km} km de %{university}',
  availability: {
    now: 'Libre ya',
    nowUntil: 'Libre hasta el %{until}',
    from: 'Desde el %{from}',
    between: 'Del %{from} al %{until}',
  },
  verified: 'Verificado',
  save: 'Guardar en favoritos',
  unsave: 'Quitar de favoritos',
  edit: 'Editar anuncio',
  menuTitle: 'Este anuncio',
  share: 'Compartir',
  availableFrom: 'Disponible desde',
  availableUntil: 'Disponible hasta',
  now: 'Ahora',
  deposit: 'Fianza',
  noDeposit: 'Sin fianza',
  furnished: 'Amueblado',
  billsIncluded: 'Gastos incluidos',
  lister: 'Anunciante',
  studentLister: 'Anunciante, estudiante verificado',
  location: {
    title: 'Dónde está',
    map: 'Mapa de la zona',
    near: 'Cerca de %{universities}',
    afterMessage: 'El círculo indica la zona. Verás la dirección exacta cuando envíes un mensaje.',
    afterReply: 'El círculo indica la zona. Verás la dirección exacta cuando te respondan.',
  },
  badge: {
    title: 'Qué hemos revisado',
    verified: 'Anuncio verificado',
    edited: 'Editado hace poco',
    summary: {
      withProof: 'Datos y justificante de domicilio revisados',
      withoutProof: 'Datos revisados, sin justificante de domicilio',
      edited: 'Aún no hemos revisado los últimos cambios',
    },
    points: {
      reviewed: {
        label: 'Revisado por el equipo de moderación',
        description: 'Hemos mirado las fotos, el texto, el alquiler y la dirección.',
      },
      edited: {
        label: 'El texto o el alquiler han cambiado',
        description: 'Ya habíamos aprobado este anuncio. La insignia volverá tras otra revisión.',
      },
      withProof: {
        label: 'Justificante de domicilio revisado',
        description:
          'Quien lo anuncia nos ha enviado un documento que le vincula con esta dirección.',
      },
      withoutProof: {
        label: 'Sin justificante de domicilio',
        description:
          'No hemos visto ningún documento que vincule a quien lo anuncia con esta dirección.',
      },
      viewing: {
        label: 'Visítalo antes de pagar',
        description:
          'No visitamos los alojamientos. Nunca envíes dinero antes de una visita y un contrato.',
      },
    },
  },
  unavailable: {
    rented: { tag: 'Alquilado', message: 'Este alojamiento ya está ocupado.' },
    paused: {
      tag: 'En pausa',
      message: 'Este alojamiento no se ofrece por ahora. Puede que vuelva.',
    },
  },
  unlisted: {
    draft: 'Borrador',
    pending: 'Pendiente de revisión',
    rejected: 'No aprobado',
    message: 'Los estudiantes aún no ven este anuncio.',
  },
  gone: {
    title: 'Este anuncio ya no está',
    message: 'Se ha eliminado o ya no está publicado.',
    action: 'Ver otros alojamientos',
  },
};
