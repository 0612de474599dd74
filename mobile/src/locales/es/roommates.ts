import type { Messages } from '../types';

export const roommateProfile: Messages['roommateProfile'] = {
  title: 'Perfil de convivencia',
  fields: {
    photos: 'Fotos',
    budget: 'Presupuesto mensual',
    university: 'Universidad',
    moveIn: 'Mudanza',
    schedule: 'Horarios',
    cleanliness: 'Orden',
    smoking: 'Tabaco',
    pets: 'Mascotas',
    partyLevel: 'Fiestas',
    bio: 'Sobre ti',
  },
  habits: {
    schedule: { early: 'Madruga', flexible: 'Horario flexible', night: 'Trasnocha' },
    cleanliness: {
      level1: 'El desorden da igual',
      level2: 'Algo de desorden',
      level3: 'Bastante orden',
      level4: 'Todo en orden',
      level5: 'Impecable',
    },
    smoking: { no: 'No fuma', outside: 'Fuma fuera', yes: 'Fuma en casa' },
    pets: { none: 'Sin mascotas', ok: 'Acepta mascotas', have: 'Tiene mascota' },
    partyLevel: {
      level1: 'Casa tranquila',
      level2: 'Pocas fiestas',
      level3: 'Alguna fiesta',
      level4: 'Fiestas a menudo',
      level5: 'Siempre de fiesta',
    },
  },
  unnamed: 'Estudiante',
  verified: 'Estudiante verificado',
  budgetRange: 'De %{min} a %{max} al mes',
  budgetAmount: '%{amount} al mes',
  universityAndMonth: '%{university}, desde %{month}',
  fromMonth: 'Se muda en %{month}',
  private: 'Privado',
  somePrivate: 'Perfil en parte privado',
  score: {
    label: 'Compatibilidad de %{score} sobre 100',
    title: '¿Por qué %{score}?',
    points: '%{points} de %{max}',
    footnote: 'Cuanto más se parecen las respuestas, más puntos. El total se redondea.',
    privateFootnote:
      'Cuanto más se parecen las respuestas, más puntos. Una respuesta privada siempre vale la mitad, para que la puntuación no la revele.',
  },
  message: 'Escribir a %{name}',
  gone: {
    title: 'Este perfil no está disponible',
    message: 'Puede que esté en pausa o se haya eliminado.',
  },
};

export const profileEditor: Messages['profileEditor'] = {
  title: 'Tu perfil',
  open: 'Editar tu perfil de convivencia',
  budgetMin: 'Desde',
  budgetMax: 'Hasta',
  budgetOrder: 'Como mínimo, el primer importe.',
  noUniversity: 'Elige tu universidad',
  universityHint: 'Si no la ven todos, no aparecerás en «Cerca de mi ciudad».',
  bioPlaceholder: '¿Qué estudias y cómo es vivir contigo?',
  paused: {
    label: 'Pausar mi perfil',
    description: 'Otros estudiantes no te verán. Tus matches y chats se conservan.',
  },
  saved: 'Perfil guardado.',
  visibility: {
    button: '%{field}, visibilidad: %{visibility}',
    title: '¿Quién lo ve?',
    everyone: { label: 'Todos', description: 'Todos los estudiantes verificados' },
    matches: { label: 'Solo matches', description: 'Cuando el «me gusta» es mutuo' },
    hidden: {
      label: 'Oculto',
      description: 'Solo tú. Aun así influye en las puntuaciones que ves.',
    },
  },
  preview: { open: 'Vista previa', everyone: 'Para todos', matches: 'Para un match' },
};

export const deck: Messages['deck'] = {
  like: 'Me gusta',
  pass: 'Pasar',
  undo: 'Volver al último perfil pasado',
  openProfile: 'Ver perfil completo',
  settings: 'A quién ves',
  nearby: { label: 'Cerca de mi ciudad', description: 'Estudiantes a menos de 50 km de %{city}' },
  empty: {
    title: 'No hay más estudiantes por ahora',
    message: 'Ya has visto a todos. Llegarán más cuando se acerque el curso.',
    nearbyMessage: 'Ya has visto a todos cerca de tu ciudad.',
    widen: 'Buscar más lejos',
    refresh: 'Actualizar',
  },
  limit: {
    title: 'Eso es todo por hoy',
    message:
      'Ya has visto tus %{limit} perfiles de hoy. Tendrás más dentro de %{duration} (%{time}).',
  },
  unverified: {
    title: 'Solo para estudiantes',
    message: 'Aquí todos son estudiantes verificados. Confirma tu universidad para conocerlos.',
    action: 'Verificar que estudio',
  },
  noProfile: {
    title: 'Preséntate',
    message:
      'Indica tu presupuesto y cómo vives, y verás primero a quienes mejor encajan. Tú eliges quién ve cada respuesta.',
    action: 'Crear mi perfil',
  },
  paused: {
    title: 'Tu perfil está en pausa',
    message: 'Otros estudiantes no te ven, ni tú a ellos. Tus matches siguen aquí.',
    action: 'Reactivar mi perfil',
  },
};

export const matches: Messages['matches'] = {
  title: 'Matches',
  buttonLabel: 'Matches, %{count}',
  matchedOn: 'Match el %{date}',
  actionsFor: 'Más acciones para %{name}',
  sheet: {
    title: '¡Es un match!',
    message: 'Podrías compartir piso con %{name}.',
    open: 'Saludar',
    close: 'Quizá luego',
  },
  empty: {
    title: 'Aún no hay matches',
    message: 'Cuando un «me gusta» sea mutuo, podrás chatear aquí.',
    action: 'Ver estudiantes',
  },
  unmatch: {
    action: 'Deshacer match',
    title: '¿Deshacer el match con %{name}?',
    message: 'El chat desaparece para las dos personas y no podrá haber otro match.',
    done: 'Ya no tienes match con %{name}.',
  },
  ended: {
    title: 'Matches terminados',
    endedOn: 'Terminó el %{date}',
    emptyTitle: 'No hay matches terminados',
    explanation: 'Un match terminado se queda aquí 30 días, por si necesitas denunciarlo.',
  },
};
