import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  takePhoto: 'Scatta una foto',
  choosePhoto: 'Scegli una foto',
  removePhoto: 'Rimuovi la foto',
  saved: 'Foto salvata',
  removed: 'Foto rimossa',
  missing: 'Questa foto non è disponibile',
  reading: 'Lettura della foto…',
  notSaved: 'Questa foto resta sul dispositivo e non viene salvata',
  errors: {
    cameraUnavailable: 'Nessuna fotocamera disponibile. Scegli una foto.',
    unreadable: 'Impossibile leggere questa foto. Provane un’altra.',
    failed: 'Impossibile elaborare la foto. Libera spazio e riprova.',
  },
  permission: {
    title: 'L’accesso alla fotocamera è disattivato',
    message:
      'Nibwise ha bisogno della fotocamera per fotografare i colori. Le foto non lasciano mai il dispositivo. Consenti l’accesso nelle impostazioni o scegli una foto esistente.',
    openSettings: 'Apri le impostazioni',
  },
  sampler: {
    label: 'Foto da cui prelevare un colore',
    move: {
      left: 'Sposta a sinistra',
      right: 'Sposta a destra',
      up: 'Sposta in alto',
      down: 'Sposta in basso',
    },
  },
  lighting: {
    fix: 'Correggi la luce',
    fixed: 'Luce corretta',
    skip: 'Lascia la luce com’è',
    instruction: 'Tocca la carta bianca nella foto',
    clipped: 'Quel punto è sovraesposto. Tocca carta senza riflessi o scatta una foto più scura.',
    tooDark: 'Quel punto è troppo scuro per essere carta bianca. Toccane uno più chiaro.',
  },
};
