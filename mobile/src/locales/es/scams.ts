export const scamWarning = {
  title: {
    advance_payment: 'Cuidado con pagar antes de la visita',
    wire_service: 'Cuidado con los envíos de efectivo y las criptomonedas',
    gift_card: 'Cuidado con las tarjetas regalo',
    keys_by_post: 'Cuidado con las llaves por correo',
    off_app_contact: 'Cuidado con salir de la app',
  },
  advice:
    'Es habitual en las estafas. Paga solo después de ver el alojamiento y firmar un contrato.',
  report: 'Denunciar',
};

export const riskSignals = {
  title: 'Señales de riesgo',
  count: { one: '%{count} señal de riesgo', other: '%{count} señales de riesgo' },
  footnote: 'Detectadas automáticamente. Una señal no es una prueba.',
  reusedPhoto: {
    title: 'Foto usada por otra cuenta',
    description: 'Se subió primero para «%{title}».',
    thisPhoto: 'Este anuncio',
    otherPhoto: 'El otro anuncio',
    open: 'Abrir el otro anuncio',
  },
  lowRent: {
    title: 'Alquiler por debajo de la mitad de la mediana',
    description: 'Pide %{price}. Aquí, la mediana para este tipo es de %{median}.',
  },
  wording: {
    advance_payment: 'Pago antes de la visita',
    wire_service: 'Envío de efectivo o criptomonedas',
    gift_card: 'Tarjetas regalo',
    keys_by_post: 'Llaves por correo',
    off_app_contact: 'Contacto fuera de la app',
  },
  quote: '«%{sentence}»',
};

export const priceRange = {
  room: 'La mayoría de las habitaciones en %{city} cuestan de %{min} a %{max}.',
  studio: 'La mayoría de los estudios en %{city} cuestan de %{min} a %{max}.',
  flat: 'La mayoría de los pisos en %{city} cuestan de %{min} a %{max}.',
};
