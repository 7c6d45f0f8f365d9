import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Backup',
  zip: 'Salva un backup zip',
  lastBackup: 'Ultimo backup: {{date}}',
  noBackup: 'Ancora nessun backup',
  reminders: {
    missing:
      'Questo dispositivo contiene l’unica copia del tuo lavoro. Il suo backup cloud non include Nibwise.',
    outdated:
      'L’ultimo backup ha almeno un mese. Fanne uno nuovo per proteggere il lavoro recente.',
  },
  ready: 'Dove salvare il backup?',
  saveFile: 'Salva in una cartella',
  saved: 'Backup salvato',
  shareUnconfirmed:
    'Controlla che il file sia arrivato. La data cambia solo salvando in una cartella.',
  unreadablePhotos: {
    title_one: 'Impossibile leggere {{count, number}} foto',
    title_other: 'Impossibile leggere {{count, number}} foto',
    message: 'Il backup contiene tutto il resto.',
    confirm: 'Continua',
  },
  copyText: 'Copia come testo',
  copyTextHint: 'Tutto tranne le foto',
  restore: 'Ripristina un backup',
  fromZip: 'Scegli un file zip',
  fromText: 'Incolla il testo copiato',
  restored: 'Backup ripristinato',
  confirm: {
    title: 'Backup del {{date}}',
    message:
      'Il ripristino sostituisce tutto il contenuto di Nibwise su questo dispositivo, impostazioni incluse. Non si può annullare.',
    lostPhotos_one:
      '{{count, number}} foto su questo dispositivo non è in questo backup e andrà persa.',
    lostPhotos_other:
      '{{count, number}} foto su questo dispositivo non sono in questo backup e andranno perse.',
    before: 'Ora',
    after: 'Dopo',
    row: '{{label}}: {{currentCount}} ora, {{restoredCount}} dopo',
    replace: 'Sostituisci i dati',
  },
  contents: {
    settings: 'Impostazioni',
    ownedMarkers: 'Pennarelli',
    customMarkers: 'Pennarelli personali',
    measuredColors: 'Colori misurati',
    palettes: 'Palette',
    paletteDrafts: 'Bozza di palette',
    recipes: 'Ricette',
    diaryEntries: 'Voci del diario',
    favoriteIdeas: 'Idee preferite',
    wishlistItems: 'Lista dei desideri',
    printedCharts: 'Cartelle colori vuote',
    photos: 'Foto',
  },
  progress: {
    backup: 'Preparazione del backup…',
    open: 'Verifica del backup…',
    restore: 'Ripristino…',
    erase: 'Cancellazione…',
  },
  failed: {
    backup: 'Il backup non è stato creato',
    open: 'Questo backup non è utilizzabile. Nulla è cambiato.',
    restore: 'Ripristino non riuscito. Nulla è cambiato.',
    erase: 'Non è stato possibile cancellare tutto. Riprova.',
  },
  errors: {
    unreadableArchive:
      'Questo file non è uno zip completo. Forse è troncato; copialo o scaricalo di nuovo.',
    notBackup: 'Questo non è un backup di Nibwise.',
    invalidJson:
      'I dati del backup sono troncati o danneggiati. Se li hai incollati, copia di nuovo tutto il testo.',
    invalidRecord: 'Una parte di questo backup manca o è stata alterata. Provane un altro.',
    newerVersion:
      'Questo backup è stato creato con una versione più recente di Nibwise. Aggiorna l’app per ripristinarlo.',
    unsafePath:
      'Questo backup indica un file esterno alla sua cartella delle foto, quindi non è sicuro aprirlo.',
    archiveTooLarge: 'Un backup può contenere al massimo 4 GB.',
    tooManyEntries: 'Un backup può contenere al massimo 20.000 file.',
    documentTooLarge: 'Un backup può contenere al massimo 20 MB di dati, foto escluse.',
    insufficientSpace:
      'Lo spazio libero su questo dispositivo non basta. Liberane un po’ e riprova.',
    clipboardTooSmall: 'I tuoi dati sono troppo grandi per gli appunti. Salva un backup zip.',
    unexpected: 'Impossibile leggere o scrivere un file. Controlla lo spazio libero e riprova.',
  },
  erase: {
    row: 'Cancella tutti i dati',
    title: 'Cancellare tutti i dati?',
    message:
      'Pennarelli, palette, ricette, diario, foto, impostazioni e chiavi IA saranno eliminati per sempre da questo dispositivo. I backup salvati altrove restano.',
    confirm: 'Cancella tutto',
  },
  damaged: {
    title: 'Alcuni dati non sono leggibili',
    message:
      'Dati interessati: {{contents}}. Tutto il resto c’è e i dati danneggiati vengono conservati. Puoi ripristinare un backup dalle Impostazioni.',
    acknowledge: 'Ho capito',
  },
};
