import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Backup',
  zip: 'Fazer backup em um zip',
  lastBackup: 'Último backup: {{date}}',
  noBackup: 'Nenhum backup ainda',
  reminders: {
    missing:
      'Este aparelho guarda a única cópia do seu trabalho. O backup dele na nuvem não inclui o Nibwise.',
    outdated:
      'Seu último backup tem pelo menos um mês. Faça um novo para proteger seu trabalho recente.',
  },
  ready: 'Onde guardar o backup?',
  saveFile: 'Salvar em uma pasta',
  saved: 'Backup salvo',
  shareUnconfirmed: 'Confira se o arquivo chegou. A data só muda ao salvar em uma pasta.',
  unreadablePhotos: {
    title_one: 'Não foi possível ler {{count, number}} foto',
    title_other: 'Não foi possível ler {{count, number}} fotos',
    message: 'O backup contém todo o resto.',
    confirm: 'Continuar',
  },
  copyText: 'Copiar como texto',
  copyTextHint: 'Tudo, menos as fotos',
  restore: 'Restaurar um backup',
  fromZip: 'Escolher um arquivo zip',
  fromText: 'Colar o texto copiado',
  restored: 'Backup restaurado',
  confirm: {
    title: 'Backup de {{date}}',
    message:
      'A restauração substitui tudo no Nibwise neste aparelho, inclusive os ajustes. Não é possível desfazer.',
    lostPhotos_one: '{{count, number}} foto deste aparelho não está neste backup e será perdida.',
    lostPhotos_other:
      '{{count, number}} fotos deste aparelho não estão neste backup e serão perdidas.',
    before: 'Agora',
    after: 'Depois',
    row: '{{label}}: {{currentCount}} agora, {{restoredCount}} depois',
    replace: 'Substituir dados',
  },
  contents: {
    settings: 'Ajustes',
    ownedMarkers: 'Marcadores',
    customMarkers: 'Marcadores próprios',
    measuredColors: 'Cores medidas',
    palettes: 'Paletas',
    paletteDrafts: 'Rascunho de paleta',
    recipes: 'Receitas',
    diaryEntries: 'Registros do diário',
    favoriteIdeas: 'Ideias favoritas',
    wishlistItems: 'Lista de desejos',
    printedCharts: 'Cartelas em branco',
    photos: 'Fotos',
  },
  progress: {
    backup: 'Preparando o backup…',
    open: 'Verificando o backup…',
    restore: 'Restaurando…',
    erase: 'Apagando…',
  },
  failed: {
    backup: 'O backup não foi feito',
    open: 'Não é possível usar este backup. Nada foi alterado.',
    restore: 'A restauração falhou. Nada foi alterado.',
    erase: 'Não foi possível apagar tudo. Tente de novo.',
  },
  errors: {
    unreadableArchive:
      'Este arquivo não é um zip completo. Ele pode estar cortado; copie ou baixe de novo.',
    notBackup: 'Isto não é um backup do Nibwise.',
    invalidJson:
      'Os dados do backup estão cortados ou danificados. Se você os colou, copie o texto inteiro de novo.',
    invalidRecord: 'Parte deste backup está faltando ou foi alterada. Tente outro.',
    newerVersion:
      'Este backup foi feito por uma versão mais nova do Nibwise. Atualize o app para restaurá-lo.',
    unsafePath:
      'Este backup aponta para um arquivo fora da pasta de fotos, por isso não é seguro abri-lo.',
    archiveTooLarge: 'Um backup pode ter no máximo 4 GB.',
    tooManyEntries: 'Um backup pode ter no máximo 20.000 arquivos.',
    documentTooLarge: 'Um backup pode ter no máximo 20 MB de dados, sem contar as fotos.',
    insufficientSpace: 'Não há espaço suficiente neste aparelho. Libere espaço e tente de novo.',
    clipboardTooSmall: 'Seus dados não cabem na área de transferência. Faça o backup em um zip.',
    unexpected:
      'Não foi possível ler ou gravar um arquivo. Confira o espaço livre e tente de novo.',
  },
  erase: {
    row: 'Apagar todos os dados',
    title: 'Apagar todos os dados?',
    message:
      'Seus marcadores, paletas, receitas, diário, fotos, ajustes e chaves de IA serão apagados deste aparelho para sempre. Os backups salvos em outro lugar são mantidos.',
    confirm: 'Apagar tudo',
  },
  damaged: {
    title: 'Não foi possível ler alguns dados',
    message:
      'Afetados: {{contents}}. Todo o resto está aqui, e os dados danificados foram mantidos. Você pode restaurar um backup nos Ajustes.',
    acknowledge: 'Entendi',
  },
};
