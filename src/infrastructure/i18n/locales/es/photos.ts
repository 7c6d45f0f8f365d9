import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  takePhoto: 'Hacer una foto',
  choosePhoto: 'Elegir una foto',
  removePhoto: 'Quitar la foto',
  saved: 'Foto guardada',
  removed: 'Foto eliminada',
  missing: 'No se encuentra esta foto',
  reading: 'Leyendo la foto…',
  notSaved: 'Esta foto se queda en tu dispositivo y no se guarda',
  errors: {
    cameraUnavailable: 'No hay cámara disponible. Elige una foto.',
    unreadable: 'No se pudo leer esta foto. Prueba con otra.',
    failed: 'No se pudo procesar la foto. Libera espacio e inténtalo de nuevo.',
  },
  permission: {
    title: 'El acceso a la cámara está desactivado',
    message:
      'Nibwise necesita la cámara para fotografiar colores. Las fotos nunca salen de tu dispositivo. Permite el acceso en los ajustes o elige una foto que ya tengas.',
    openSettings: 'Abrir ajustes',
  },
  sampler: {
    label: 'Foto de la que tomar un color',
    move: {
      left: 'Mover a la izquierda',
      right: 'Mover a la derecha',
      up: 'Mover arriba',
      down: 'Mover abajo',
    },
  },
  lighting: {
    fix: 'Corregir luz',
    fixed: 'Luz corregida',
    skip: 'Dejar la luz como está',
    instruction: 'Toca papel blanco en la foto',
    clipped: 'Ese punto está sobreexpuesto. Toca papel sin reflejos o haz una foto más oscura.',
    tooDark: 'Ese punto es demasiado oscuro para ser papel blanco. Toca uno más claro.',
  },
};
