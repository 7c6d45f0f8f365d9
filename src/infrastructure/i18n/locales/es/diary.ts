import type { diary as english } from '../en/diary';

export const diary: typeof english = {
  newEntry: 'Nueva entrada',
  markersUsed: 'Rotuladores usados',
  notes: 'Notas',
  empty: {
    title: 'Empieza tu diario de dibujo',
    message:
      'Guarda una foto de cada obra con los rotuladores que usaste para volver a encontrar esos colores.',
  },
  placeholder: {
    title: 'Tus obras, de cerca',
    message: 'Elige una entrada para ver sus fotos, rotuladores y notas.',
  },
  entry: {
    title: 'Entrada del diario',
    delete: 'Eliminar entrada',
    deleted: 'Entrada eliminada',
    missingTitle: 'Entrada no encontrada',
    missingMessage: 'Esta entrada ya no está en tu diario.',
  },
  editor: {
    editTitle: 'Editar entrada',
    title: 'Título',
    titlePlaceholder: '¿Qué has dibujado?',
    titleRequired: 'Ponle un título a tu obra',
    notesPlaceholder: 'Papel, qué funcionó, qué probar la próxima vez',
    saved: 'Guardado en tu diario',
  },
  date: {
    label: 'Fecha',
    today: 'Hoy',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
  },
  hours: {
    label: 'Horas dedicadas',
    value: '{{hours}} h',
    hint: 'Opcional. Una hora y media se escribe {{example}}.',
    malformed: 'Escribe un número como 2 o {{example}}, con dos decimales como máximo',
    tooLarge: 'Escribe {{limit}} horas como máximo',
  },
  rating: {
    label: 'Tu valoración',
    value: '{{rating}} de 5 estrellas',
    clear: 'Quitar valoración',
  },
  photos: {
    label: 'Fotos',
    add: 'Añadir foto',
    position: 'Foto {{number}} de {{total, number}}',
    cover: 'Portada',
    setCover: 'Usar como portada',
    privacy: 'Tus fotos se quedan en tu dispositivo',
    limit: 'Una entrada admite hasta {{limit}} fotos. Quita una para añadir otra.',
    openHint: 'Abre la foto a pantalla completa',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    missingMessage: 'No se pudo leer el archivo. Edita la entrada para añadir la foto de nuevo.',
  },
  palettes: {
    open: 'De una paleta',
    emptyTitle: 'Aún no hay paletas guardadas',
    emptyMessage:
      'Guarda una en la pestaña Paletas y añade aquí todos sus rotuladores con un toque.',
    backToEntry: 'Volver a la entrada',
  },
  metrics: {
    artworkCount: 'Obras',
    hours: 'Horas',
    averageRating: 'Nota media',
  },
  statistics: {
    title: 'Estadísticas',
    byMonth: 'Por mes',
    earlier: 'Meses anteriores',
    later: 'Meses posteriores',
    mostUsed: 'Rotuladores más usados',
    neverUsed: 'Nunca usados',
    artworkCount_one: '{{count, number}} obra',
    artworkCount_other: '{{count, number}} obras',
    noneUsed: 'Anota los rotuladores en tus entradas para ver aquí tus favoritos.',
    allUsed: 'Has usado todos tus rotuladores.',
    noneOwned: 'Añade tus rotuladores para ver cuáles te faltan por probar.',
  },
};
