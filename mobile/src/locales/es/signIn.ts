import type { Messages } from '../types';

export const signIn: Messages['signIn'] = {
  welcome: {
    tagline:
      'Una habitación cerca del campus y con quién compartir, antes de que empiece el curso.',
    benefits: {
      checked: 'Revisamos cada anuncio',
      students: 'Estudiantes verificados',
      messages: 'Mensajes gratis',
    },
    continue: 'Continuar con correo',
    revoked: 'Se ha cerrado tu sesión. Vuelve a iniciarla para continuar.',
  },
  email: {
    title: '¿Cuál es tu correo?',
    message: 'Te enviaremos un código para iniciar sesión o crear una cuenta. Sin contraseña.',
    label: 'Correo',
    submit: 'Enviar código',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Introduce el código que hemos enviado a %{email}. Sirve durante 15 minutos.',
  },
};

export const onboarding: Messages['onboarding'] = {
  progress: 'Paso %{step} de %{total}',
  name: {
    title: '¿Cómo te llamas?',
    message: 'Los demás solo ven tu nombre de pila.',
    label: 'Nombre',
  },
  role: { title: '¿Qué te trae por aquí?', message: 'Puedes cambiarlo cuando quieras.' },
  location: {
    seekerTitle: '¿Dónde estudias?',
    seekerMessage: 'Verás primero los alojamientos cerca de tu campus.',
    listerTitle: '¿Dónde está tu alojamiento?',
    listerMessage: 'Lo encontrarán los estudiantes que busquen en esta ciudad.',
    cityRequired: 'Elige una ciudad para continuar.',
    finish: 'Empezar',
  },
};
