import type { Messages } from '../types';

export const errors: Messages['errors'] = {
  emailFormat: 'Escribe un correo como nombre@example.com.',
  priceFormat: 'Escribe un solo importe, como 450 o 450,50.',
  connection: {
    offline: 'No tienes conexión. Conéctate y vuelve a intentarlo.',
    timeout: 'Ha tardado demasiado. Revisa tu conexión y vuelve a intentarlo.',
    unreachable: 'No podemos conectar con Semestead. Revisa tu conexión y vuelve a intentarlo.',
    sessionEnded: 'Se ha cerrado tu sesión.',
  },
  api: {
    malformed_request: 'No ha funcionado. Actualiza la aplicación y vuelve a intentarlo.',
    method_not_allowed: 'No ha funcionado. Actualiza la aplicación y vuelve a intentarlo.',
    unauthenticated: 'Se ha cerrado tu sesión.',
    forbidden: 'Tu cuenta no puede hacer esto.',
    account_suspended: 'Tu cuenta está suspendida.',
    not_found: 'Esto ya no está disponible.',
    invalid_status_transition:
      'Este anuncio ha cambiado mientras tanto. Revísalo y vuelve a intentarlo.',
    verification_outdated: 'Esto se ha modificado o resuelto mientras tanto.',
    report_outdated: 'Hay una denuncia nueva o ya se ha resuelto.',
    conversation_closed: 'No se puede enviar este mensaje en este chat.',
    already_verified: 'Ya tienes la verificación.',
    student_email_taken:
      'Esa dirección ya verifica otra cuenta. Inicia sesión en ella o envía una carta de admisión.',
    student_verification_required: 'Verifica que eres estudiante para ver perfiles de compañeros.',
    roommate_profile_required: 'Activa tu perfil de convivencia para ver a otros estudiantes.',
    swipe_limit_reached: 'Has visto todos los perfiles de hoy. Tendrás más a medianoche.',
    payload_too_large:
      'El archivo es demasiado grande. Las fotos pueden ocupar hasta 5 MB y los documentos, hasta 10 MB.',
    unsupported_media_type:
      'No podemos leer ese archivo. Usa JPEG o PNG, o PDF para los documentos.',
    validation_failed: 'Hay datos que debes revisar.',
    code_incorrect: 'El código no es correcto. Mira el último correo y vuelve a intentarlo.',
    code_expired: 'El código ha caducado. Pide uno nuevo.',
    code_attempts_exceeded: 'Demasiados intentos fallidos. Pide un código nuevo.',
    rate_limited: 'Lo has hecho muchas veces seguidas. Vuelve a intentarlo en %{duration}.',
    internal_error: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo en un momento.',
    service_unavailable: 'Semestead tiene un problema. Vuelve a intentarlo en un momento.',
  },
  field: {
    required: 'Rellena este campo.',
    invalid: 'Esto no parece correcto.',
    invalid_character: 'Hay un carácter oculto que no podemos guardar. Vuelve a escribirlo.',
    too_long: 'Usa como máximo %{limit} caracteres.',
    too_small: 'Como mínimo %{limit}.',
    too_large: 'Como máximo %{limit}.',
    too_many: 'Elige como máximo %{limit}.',
    not_found: 'Ya no está disponible. Vuelve a elegir.',
    already_exists: 'Esto ya existe.',
    date_in_past: 'Elige hoy o una fecha posterior.',
    end_before_start: 'Elige una fecha posterior al inicio.',
    too_far_from_city: 'El marcador debe estar a menos de %{limit} km de la ciudad.',
    not_in_city: 'Elige una de la misma ciudad.',
    not_university_email: 'No es una dirección de estudiante de tu universidad.',
    upload_expired: 'Este archivo ha caducado. Vuelve a añadirlo.',
  },
};
