import type { Messages } from '../types';

export const student: Messages['student'] = {
  title: 'Estado de estudiante',
  status: {
    unverified: 'Sin verificar',
    pending: 'En revisión',
    rejected: 'Falta otro documento',
    verified: 'Verificado',
  },
  email: {
    title: 'Verifica que eres estudiante',
    message:
      'Enviaremos un código a tu dirección de %{university}. Después podrás buscar compañeros de piso.',
    label: 'Correo universitario',
    hint: 'Termina en %{domains}. Nadie más lo ve.',
    submit: 'Enviar código',
    useLetter: 'Aún no tengo este correo',
  },
  code: { title: 'Revisa tu correo universitario' },
  letter: {
    title: 'Envía tu carta de admisión',
    message: 'Deben figurar tu nombre y %{university}.',
    privacy: 'Solo la ve el equipo de moderación y la borramos 30 días después de su decisión.',
    missing: 'Añade primero tu carta.',
    submit: 'Enviar a revisión',
    sent: 'Carta enviada. Te avisaremos cuando la revisemos.',
    useEmail: 'Usar mi correo universitario',
  },
  pending: {
    title: 'Estamos revisando tu carta',
    message: 'Te enviaremos un correo en cuanto la hayamos leído.',
    replace: 'Enviar otra carta',
    prepareProfile: 'Preparar mi perfil',
    options: 'Verificar de otra forma',
  },
  rejected: { title: 'No hemos podido aceptar tu carta', action: 'Enviar otra carta' },
  verified: {
    title: 'Verificación completada',
    message: 'Los demás estudiantes ven la insignia junto a tu nombre.',
    toast: 'Hemos verificado que eres estudiante.',
  },
  noUniversity: {
    title: '¿Dónde estudias?',
    message: 'Elige primero tu universidad para que sepamos qué direcciones son suyas.',
    action: 'Elegir mi universidad',
  },
};

export const studentReview: Messages['studentReview'] = {
  count: { one: '1 carta en espera', other: '%{count} cartas, por antigüedad' },
  emptyMessage: 'No hay cartas de admisión pendientes de revisión.',
  title: 'Carta de admisión',
  instruction: 'Aprueba una carta vigente con este nombre y esta universidad.',
  name: 'Nombre',
  outdatedMessage: 'La carta se ha sustituido, se ha retirado o ya está resuelta.',
  reasons: {
    unreadable: 'No podemos leer el documento.',
    name: 'El nombre no coincide con el de tu cuenta.',
    university: 'La carta es de otra universidad.',
    outdated: 'La carta ya no está vigente.',
    notAdmission: 'No es una carta de admisión ni un justificante de matrícula.',
  },
};
