import type { importExport as english } from '../en/importExport';

export const importExport: typeof english = {
  title: 'Importar e exportar',
  reading: 'Lendo sua lista…',
  formats: {
    csv: 'Tabela CSV',
    text: 'Lista de texto',
  },
  import: {
    title: 'Importar',
    chooseFile: 'Escolher um arquivo',
    chooseFileHint: 'Uma tabela CSV ou lista de texto',
    paste: 'Colar uma lista',
    pasteHint: 'Códigos ou células que você copiou',
    note: 'Você vê uma prévia antes. Importar nunca remove um marcador.',
  },
  help: {
    title: 'Formatos aceitos',
    csv: 'Um marcador por linha, abaixo de uma linha de cabeçalhos. Só o código é obrigatório. Marca, série, nome, hex, nível de tinta e nota de recarga são opcionais, em qualquer ordem.',
    text: 'Uma marca ou série, seguida dos códigos. Separe-os com vírgulas, espaços ou quebras de linha.',
  },
  export: {
    title: 'Exportar',
    empty: 'Quando você tiver marcadores, poderá salvá-los ou compartilhá-los aqui.',
    format: 'Formato',
    hints: {
      csv: 'Para planilhas, com níveis de tinta e notas.',
      text: 'Para mensagens: códigos por série, sem tinta nem notas.',
    },
    saveFile: 'Salvar como arquivo',
    saved: 'Arquivo salvo',
    failed: 'A exportação falhou. Verifique o espaço livre e tente de novo.',
    tooLargeToCopy: 'Não cabe na área de transferência. Salve como arquivo.',
  },
  preview: {
    title: 'Prévia da importação',
    failureTitle: 'Nada foi importado',
    groups: {
      new: 'Novos',
      owned: 'Você já tem',
      rejected: 'Rejeitados',
    },
    emptyGroups: {
      new: 'Nenhum marcador novo nesta lista.',
      owned: 'Você ainda não tem nenhum destes marcadores.',
      rejected: 'Todas as linhas foram reconhecidas.',
    },
    unownedCount_one:
      '{{count, number}} linha fica de fora porque a lista não indica que você tem esse marcador.',
    unownedCount_other:
      '{{count, number}} linhas ficam de fora porque a lista não indica que você tem esses marcadores.',
    customMarker: 'Marcador próprio',
    changesTo: 'Muda para: {{values}}',
    line: 'Linha {{lineNumber}}',
    addAsCustom: 'Adicionar como marcador próprio',
    addAllAsCustom: 'Adicionar {{total, number}} como marcadores próprios',
    confirm_one: 'Importar {{count, number}}',
    confirm_other: 'Importar {{count, number}}',
    noChanges: 'Nada para importar',
    imported_one: '{{count, number}} marcador importado',
    imported_other: '{{count, number}} marcadores importados',
    rejectedCount_one: '{{count, number}} linha rejeitada',
    rejectedCount_other: '{{count, number}} linhas rejeitadas',
    confirmBoth: 'Adicionar {{newCount}}, atualizar {{updatedCount}}',
    confirmUpdate_one: 'Atualizar {{count, number}} marcador',
    confirmUpdate_other: 'Atualizar {{count, number}} marcadores',
    updated_one: '{{count, number}} marcador atualizado',
    updated_other: '{{count, number}} marcadores atualizados',
  },
  choices: {
    choose: 'Escolher',
    brand: 'De que marca são?',
    brandHint: 'Para códigos sem marca',
    series: 'Série da {{brand}}',
    seriesHint: 'Para códigos sem série',
    oldCodes: 'Códigos antigos da Ohuhu',
    oldCodesHint: 'Alguns destes códigos eram outra cor antes da nova numeração',
  },
  failures: {
    empty:
      'Nenhum código foi encontrado. Copie uma lista antes ou escolha um arquivo que tenha uma.',
    tooLarge: 'Esta lista tem mais de {{megabytes}} MB. Divida-a e importe as partes.',
    tooManyRows: 'Esta lista tem mais de {{rowLimit}} linhas. Divida-a e importe as partes.',
    notUtf8: 'Este arquivo não é texto UTF-8. Salve a planilha como “CSV UTF-8” e tente de novo.',
    unreadable: 'Não foi possível ler a lista. Se estiver na nuvem, baixe-a antes e tente de novo.',
    missingCodeColumn:
      'Nenhuma coluna se chama “Código”. Adicione cabeçalhos como Marca, Série e Código acima dos marcadores.',
    invalidQuotes:
      'A linha {{lineNumber}} tem aspas soltas ou não fechadas. Corrija e tente de novo.',
    lineTooLong:
      'A linha {{lineNumber}} tem mais de {{lengthLimit}} caracteres. Divida-a e tente de novo.',
  },
  rejections: {
    missingCode: 'Esta linha não tem código.',
    missingBrand: 'Falta a marca. Escolha-a acima.',
    unknownBrand: 'A marca “{{value}}” não está no catálogo.',
    unknownSeries: 'A série “{{value}}” não está no catálogo desta marca.',
    unknownCode: 'O código “{{value}}” não está no catálogo desta marca.',
    codeInOtherSeries: 'O catálogo só tem “{{value}}” em outra série desta marca.',
    unknownInkLevel: '“{{value}}” não é um nível de tinta. Use Cheio, Acabando ou Seco.',
    unknownOwnership: '“{{value}}” não diz se você o tem. Use um número, sim ou não.',
    noteTooLong: 'A nota de recarga tem mais de {{noteLimit}} caracteres.',
    extraCells:
      'Esta linha tem mais células que cabeçalhos. Coloque entre aspas o texto com vírgula ou ponto e vírgula.',
    invalidCustomMarker:
      'Um marcador próprio precisa de um valor hex, uma marca de até {{brandLimit}} caracteres e um código de até {{codeLimit}}. O nome pode ter {{nameLimit}}.',
    conflictingDuplicate:
      'Uma linha anterior tem este marcador com outros valores. Vale a anterior.',
  },
};
