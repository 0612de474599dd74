import type { Messages } from '../types';

export const reportReview: Messages['reportReview'] = {
  count: { one: '1 caso en espera', other: '%{count} casos, por antigüedad' },
  emptyMessage: 'No hay denuncias pendientes de decisión.',
  title: { listing: 'Anuncio', user: 'Persona', message: 'Mensaje' },
  messageFrom: 'Mensaje de %{name}',
  reportCount: { one: '1 denuncia', other: '%{count} denuncias' },
  noViolations: 'Sin infracciones anteriores',
  violationCount: { one: '1 infracción anterior', other: '%{count} infracciones anteriores' },
  authorDeleted: 'Cuenta eliminada',
  authorSuspended: 'Cuenta suspendida',
  copyTitle: 'Tal como se denunció',
  nothingElse: 'Quien denunció solo podía ver el nombre y la foto.',
  reporter: 'Denunciante',
  reportedMessage: 'Mensaje denunciado',
  amounts: '%{price} al mes, %{deposit} de fianza',
  dismiss: 'Desestimar',
  act: 'Actuar',
  remove: {
    listing: 'Retirar el anuncio',
    user: 'Eliminar las fotos y la presentación',
    message: 'Eliminar el mensaje',
  },
  suspend: 'Suspender la cuenta',
  reasonTitle: { remove: '¿Por qué retirarlo?', suspend: '¿Por qué suspenderla?' },
  confirmReason: { remove: 'Retirar por este motivo', suspend: 'Suspender por este motivo' },
  reasons: {
    scam: 'No se permite pedir dinero antes de una visita y un contrato.',
    misleading: 'Los datos o las fotos son falsos o engañosos.',
    abuse: 'No se permiten el acoso, las amenazas ni la discriminación.',
    offensive: 'No se permite contenido sexual u ofensivo.',
    spam: 'No se permiten el spam ni la publicidad.',
  },
  done: {
    dismiss: 'Desestimada.',
    remove: 'Retirado, con tu motivo.',
    suspend: 'Suspendida, con tu motivo.',
  },
  decided: {
    title: 'Ya está resuelto',
    message: 'Este caso se ha resuelto mientras tanto. Sigue con el siguiente.',
  },
};

export const universityReview: Messages['universityReview'] = {
  count: { one: '1 solicitud en espera', other: '%{count} solicitudes, por antigüedad' },
  emptyMessage: 'Nadie espera una universidad.',
  title: 'Universidad',
  name: 'Nombre oficial',
  nameTaken: 'Esta ciudad ya tiene una universidad con ese nombre.',
  shortName: 'Nombre corto (opcional)',
  domains: 'Dominios del correo de estudiantes',
  domainsHint:
    'Sepáralos con comas y compruébalos: cualquier dirección de ellos verifica a un estudiante.',
  domainsFormat: 'Escribe dominios como uni.example.',
  website: 'El sitio web indicado es %{domain}.',
  campus: 'Campus principal',
  map: 'Mapa con el marcador del campus',
  campusHint: 'Mueve el mapa hasta que el marcador quede sobre el campus.',
  add: 'Añadir',
  decline: 'Rechazar',
  declineTitle: '¿Por qué rechazarla?',
  confirmDecline: 'Rechazar por este motivo',
  reasons: {
    listed: 'Ya está en la lista. Busca su nombre oficial o su ciudad.',
    unknown: 'No hemos encontrado esta universidad. Vuelve a solicitarla con su sitio web.',
    notUniversity: 'Solo incluimos centros de educación superior.',
  },
  done: { add: 'Añadida.', decline: 'Rechazada, con tu motivo.' },
};

export const suspendedAccounts: Messages['suspendedAccounts'] = {
  title: 'Cuentas suspendidas',
  since: 'Desde el %{date}',
  emptyTitle: 'No hay cuentas suspendidas',
  emptyMessage: 'Aquí aparecen las cuentas que suspendes tras una denuncia.',
  lift: {
    action: 'Levantar',
    actionFor: 'Levantar la suspensión de %{name}',
    title: '¿Levantar la suspensión?',
    message:
      '%{name} podrá volver a usar Semestead y recuperará sus anuncios, su perfil y sus chats.',
    confirm: 'Levantar suspensión',
    done: 'Suspensión levantada.',
  },
};

export const decisionLog: Messages['decisionLog'] = {
  title: 'Registro de decisiones',
  emptyTitle: 'Aún no hay decisiones',
  emptyMessage: 'Aquí aparecen todas las decisiones del equipo de moderación.',
  byline: 'Por %{moderator}, %{date}, %{time}',
  action: {
    approve_listing: 'Anuncio aprobado',
    reject_listing: 'Anuncio rechazado',
    approve_student: 'Estudiante verificado',
    reject_student: 'Carta rechazada',
    dismiss_report: 'Denuncia desestimada',
    remove_listing: 'Anuncio retirado',
    remove_profile: 'Fotos y presentación eliminadas',
    remove_message: 'Mensaje eliminado',
    suspend_account: 'Cuenta suspendida',
    lift_suspension: 'Suspensión levantada',
    add_university: 'Universidad añadida',
    decline_university: 'Universidad rechazada',
  },
};
