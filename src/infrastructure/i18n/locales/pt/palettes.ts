import type { palettes as english } from '../en/palettes';

export const palettes: typeof english = {
  saved: '“{{name}}” salva em Paletas',
  deleted: '“{{name}}” excluída',
  save: 'Salvar paleta',
  rename: 'Renomear',
  duplicate: 'Duplicar',
  shareAsText: 'Compartilhar como texto',
  copyAsText: 'Copiar como texto',
  minMarkerCount:
    'As paletas são feitas com os seus marcadores. Você precisa de pelo menos {{limit}} cores com tinta.',
  sources: {
    scheme: 'Harmonia',
    scene: 'Cena',
    photo: 'Foto',
    import: 'Importada',
    ai: 'Sugestão de IA',
    idea: 'Ideia',
  },
  schemes: {
    complementary: {
      name: 'Complementar',
      description: 'Matizes opostos, para o máximo contraste',
    },
    analogous: {
      name: 'Análoga',
      description: 'Matizes vizinhos, fáceis de mesclar',
    },
    triad: {
      name: 'Tríade',
      description: 'Três matizes equidistantes, vivos e equilibrados',
    },
    split: {
      name: 'Complementar dividida',
      description: 'Os vizinhos do matiz oposto, um contraste mais suave',
    },
    tetrad: {
      name: 'Tétrade',
      description: 'Dois pares de opostos, ricos e coloridos',
    },
    monochrome: {
      name: 'Monocromática',
      description: 'Um só matiz, do claro ao escuro',
    },
  },
  name: {
    label: 'Nome',
    hint: 'Aparece na sua lista e ao compartilhar',
    required: 'Digite um nome',
    untitled: 'Nova paleta',
    photo: 'Paleta de foto',
    copySuffix: '(cópia)',
  },
  list: {
    title: 'Suas paletas',
    searchPlaceholder: 'Nome ou código do marcador',
    noResults: 'Nenhuma paleta tem esse nome ou código.',
    unavailableCount_one: '{{count, number}} em falta ou seco',
    unavailableCount_other: '{{count, number}} em falta ou secos',
    empty: {
      title: 'Ainda não há paletas',
      message: 'Comece com uma harmonia, uma cena ou uma foto. Cada cor será um marcador seu.',
      action: 'Explorar cenas',
    },
    noSelection: {
      title: 'Escolha uma paleta',
      message: 'Edite aqui, confira em cinza ou coloque no cavalete.',
    },
  },
  draft: {
    status: 'Rascunho não salvo',
    title: 'Continuar o rascunho?',
    message: '“{{name}}” tem alterações que você não salvou.',
    continue: 'Continuar',
  },
  picker: {
    title: 'Harmonia de cores',
    base: 'Marcador base',
    change: 'Trocar',
    changeBase: 'Trocar o marcador base',
    schemes: 'Com os seus marcadores',
  },
  photo: {
    title: 'Paleta a partir de uma foto',
    transparent: 'Esta imagem é transparente e não tem cores. Tente outra.',
  },
  editor: {
    regenerate: 'Variar',
    undo: 'Desfazer a última alteração',
    shareOrRename: 'Compartilhar ou renomear',
    base: 'Base',
    lock: 'Travar {{code}}',
    add: 'Adicionar uma cor',
    full: 'Uma paleta comporta até {{limit}} cores',
    replace: 'Substituir',
    replaceMarker: 'Substituir {{code}}',
    useMarker: 'Usar {{code}}',
    moveUp: 'Mover para cima',
    moveDown: 'Mover para baixo',
    markerDetails: 'Detalhes do marcador',
    remove: 'Remover da paleta',
    colorCount: 'Número de cores',
    relatedScenes: 'Cenas parecidas',
    greyView: 'Cinza',
    similarTo: 'Confunde-se com {{codes}}',
  },
  notes: {
    tooFewMarkers: 'Adicione marcadores para criar paletas',
    allLocked: 'Todas as cores estão travadas. Destrave uma para variar.',
    noAlternative: 'Você não tem outro marcador que sirva, então não há o que variar.',
    greyBase: 'O cinza não tem matiz, então toda harmonia dá cinzas mais claros e mais escuros.',
  },
  vision: {
    chip: 'Visão',
    title: 'Visão de cores',
    normal: {
      name: 'Visão típica',
      description: 'Sem simulação',
    },
    protanopia: {
      name: 'Protanopia',
      description: 'Cegueira ao vermelho',
    },
    deuteranopia: {
      name: 'Deuteranopia',
      description: 'Cegueira ao verde',
    },
    tritanopia: {
      name: 'Tritanopia',
      description: 'Cegueira ao azul',
    },
    achromatopsia: {
      name: 'Acromatopsia',
      description: 'Sem visão de cores',
    },
  },
  import: {
    title: 'Importar uma paleta',
    action: 'Importar',
    label: 'Texto da paleta',
    hint: 'Você pode colar a mensagem inteira',
    emptyClipboard: 'Não há texto na área de transferência',
    fallback: 'Substitui {{code}} (desconhecido)',
    empty: {
      title: 'Recebeu uma paleta?',
      message: 'Cole o texto para ver os marcadores, e quais você tem, antes de salvar.',
    },
    errors: {
      textTooLong: 'O texto é longo demais. Use no máximo {{textLimit}} caracteres.',
      missingHeader: 'Nenhuma paleta encontrada. Inclua a linha que começa com “PALETTE v1|”.',
      multipleHeaders: 'O texto contém várias paletas. Cole uma de cada vez.',
      newerVersion:
        'Esta paleta veio de uma versão mais recente do Nibwise. Atualize o app para importá-la.',
      nameTooLong: 'O nome da paleta é longo demais. Reduza para {{nameLimit}} caracteres.',
      noColors:
        'Nenhuma cor encontrada. Cada uma vai em sua linha, como marca-série:CÓDIGO|#RRGGBB.',
    },
    skipped: {
      malformed_one: '{{count, number}} linha ilegível ignorada.',
      malformed_other: '{{count, number}} linhas ilegíveis ignoradas.',
      duplicate_one: '{{count, number}} cor repetida ignorada.',
      duplicate_other: '{{count, number}} cores repetidas ignoradas.',
      overLimit_one: '{{count, number}} cor acima do limite de {{limit}} ignorada.',
      overLimit_other: '{{count, number}} cores acima do limite de {{limit}} ignoradas.',
      unmatched_one:
        '{{count, number}} código desconhecido ignorado: não sobrou marcador para substituí-lo.',
      unmatched_other:
        '{{count, number}} códigos desconhecidos ignorados: não sobraram marcadores para substituí-los.',
    },
  },
  missing: {
    title: 'Esta paleta foi excluída',
    message: 'Ela não está mais entre suas paletas salvas.',
  },
};
